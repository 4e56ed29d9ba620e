export interface TrainingCredit {
  name: string;
  makers: string;
  licence: string;
}

const OWN_TERMS = "The makers' own terms, which allow commercial use";

/** The recordings that the bundled models learned from. None of them ships in the app. */
export const TRAINING_CREDITS: TrainingCredit[] = [
  {
    name: 'PJS corpus',
    makers: 'Koguchi and Takamichi; labels by UtaUtaUtau',
    licence: 'CC BY-SA 4.0',
  },
  { name: 'NIT-SONG070', makers: 'Nagoya Institute of Technology', licence: 'CC BY 3.0' },
  { name: 'VocalSet', makers: 'Wilkins et al.', licence: 'CC BY 4.0' },
  { name: 'Hitsuboku Kumi', makers: 'Cubialpha', licence: OWN_TERMS },
  { name: 'SCOTTPOID', makers: 'Scott', licence: OWN_TERMS },
  { name: 'Dorodoro', makers: 'Cerenothoa', licence: OWN_TERMS },
  { name: 'Turkish makam a cappella sections', makers: 'MTG-UPF', licence: 'CC BY 4.0' },
  { name: 'Choral Singing Dataset', makers: 'Cuesta et al.', licence: 'CC BY 4.0' },
  { name: 'vocadito', makers: 'Bittner et al.', licence: 'CC BY 4.0' },
  { name: 'Karoryfer voice samples', makers: 'Karoryfer', licence: 'CC0' },
  { name: 'vocobox voice samples', makers: 'vocobox', licence: 'MIT' },
  { name: 'LibriSpeech', makers: 'Panayotov et al.', licence: 'CC BY 4.0' },
  { name: 'speechocean762', makers: 'The speechocean762 authors', licence: OWN_TERMS },
  { name: 'American English vowels', makers: 'Hillenbrand et al.', licence: 'MIT' },
  { name: 'Everything is Free', makers: 'Software-Entwicklungskit', licence: 'CC0' },
  { name: 'Is It Right?', makers: 'Lower Loveday', licence: 'CC BY-SA' },
  { name: 'Bad Side', makers: 'Rxbyn', licence: 'CC BY' },
  { name: 'Feel (Stripped)', makers: 'Cortez', licence: 'CC BY' },
  { name: 'CHRISTMAS AVEC TOI', makers: "I'M FRESH! YOU'RE PRETTY!", licence: 'CC BY' },
  { name: 'Esencia', makers: 'NANDOMALO', licence: 'CC BY-SA' },
  { name: 'Fantasma', makers: 'LOS ROMBOS', licence: 'CC BY-SA' },
  { name: 'Freifliegen', makers: 'Durch Dick und Dünn', licence: 'CC BY-SA' },
  { name: 'Keine Lust', makers: 'Jonny M', licence: 'CC BY-SA' },
  { name: "l'abandon", makers: 'FLO', licence: 'CC BY' },
  { name: "Le musée d'air contemporain", makers: 'KPTN', licence: 'CC BY' },
  { name: "Les files d'attente", makers: "LAW'", licence: 'CC BY-SA' },
  { name: 'Mère nature', makers: "LAW'", licence: 'CC BY-SA' },
  { name: 'Te Recuerdo', makers: 'WILSON WAY', licence: 'CC BY-SA' },
  { name: 'JamendoLyrics word times', makers: 'Durand, Stoller and Ewert', licence: 'MIT' },
  {
    name: 'Asterisk music on hold',
    makers: 'Macroform, Manolo Camp and Reno Project',
    licence: 'CC BY-SA 3.0',
  },
  { name: 'Colobot music', makers: 'Daniel Roux, EPSITEC SA and TerranovaTeam', licence: 'GPL 3+' },
  { name: 'Drascula music', makers: 'Alcachofa Soft', licence: 'Drascula freeware licence' },
  { name: 'Extreme Tux Racer music', makers: 'The Extreme Tux Racer authors', licence: 'GPL 2+' },
  { name: 'Frets on Fire songs by Muldjord', makers: 'El Senator', licence: 'CC BY-SA 3.0' },
  { name: 'Frets on Fire songs by Sectoid', makers: 'Sectoid', licence: 'MIT' },
  { name: 'Frozen Bubble music', makers: 'The Frozen Bubble authors', licence: 'GPL 2' },
  { name: 'Hedgewars music', makers: 'The Hedgewars authors', licence: 'GPL 2 and CC BY-SA 3.0' },
  {
    name: 'HyperRogue music',
    makers: 'Shawn Parrotte, Will Savino and Lincoln Domina',
    licence: 'CC BY and CC BY-SA 3.0',
  },
  { name: 'LinCity-NG music', makers: 'The LinCity-NG authors', licence: 'GPL 2+' },
  { name: 'Neverball music', makers: 'The Neverball authors', licence: 'GPL 2+' },
  { name: 'Planet Blupi music', makers: 'The Planet Blupi authors', licence: 'GPL 3+' },
  { name: 'Endgame: Singularity music', makers: 'Max McCracken', licence: 'CC BY-SA 3.0' },
  { name: 'SuperTux music', makers: 'The SuperTux team', licence: 'GPL 2+ and GPL 3+' },
  {
    name: 'SuperTuxKart music',
    makers: 'The SuperTuxKart team and contributors',
    licence: 'GPL, CC BY, CC BY-SA and CC0',
  },
  { name: 'Torus Trooper music', makers: 'Kenta Cho', licence: 'BSD' },
  { name: 'WarMUX music', makers: 'The WarMUX team', licence: 'GPL 2+' },
  {
    name: 'Warzone 2100 music',
    makers: 'Eidos Interactive and the Warzone 2100 Project',
    licence: 'GPL 2+',
  },
  { name: 'Battle for Wesnoth music', makers: 'The Battle for Wesnoth authors', licence: 'GPL 2+' },
  { name: 'X-Moto music', makers: 'The X-Moto authors', licence: 'GPL 2+' },
  { name: 'Fluid R3 SoundFont', makers: 'Frank Wen and Toby Smithe', licence: 'MIT' },
  { name: 'MuseScore General SoundFont', makers: 'S. Christian Collins et al.', licence: 'MIT' },
  { name: 'TimGM6mb SoundFont', makers: 'Tim Brechbill and David Bolton', licence: 'GPL 2' },
];
