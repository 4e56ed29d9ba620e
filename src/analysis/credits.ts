export interface TrainingCredit {
  name: string;
  makers: string;
  license: string;
}

const OWN_TERMS = "The makers' own terms, which allow commercial use";

/** The recordings that the bundled models learned from. None of them ships in the app. */
export const TRAINING_CREDITS: TrainingCredit[] = [
  {
    name: 'PJS corpus',
    makers: 'Koguchi and Takamichi; labels by UtaUtaUtau',
    license: 'CC BY-SA 4.0',
  },
  { name: 'NIT-SONG070', makers: 'Nagoya Institute of Technology', license: 'CC BY 3.0' },
  { name: 'VocalSet', makers: 'Wilkins et al.', license: 'CC BY 4.0' },
  { name: 'Hitsuboku Kumi', makers: 'Cubialpha', license: OWN_TERMS },
  { name: 'SCOTTPOID', makers: 'Scott', license: OWN_TERMS },
  { name: 'Dorodoro', makers: 'Cerenothoa', license: OWN_TERMS },
  { name: 'Turkish makam a cappella sections', makers: 'MTG-UPF', license: 'CC BY 4.0' },
  { name: 'Choral Singing Dataset', makers: 'Cuesta et al.', license: 'CC BY 4.0' },
  { name: 'vocadito', makers: 'Bittner et al.', license: 'CC BY 4.0' },
  { name: 'Karoryfer voice samples', makers: 'Karoryfer', license: 'CC0' },
  { name: 'vocobox voice samples', makers: 'vocobox', license: 'MIT' },
  { name: 'LibriSpeech', makers: 'Panayotov et al.', license: 'CC BY 4.0' },
  { name: 'speechocean762', makers: 'The speechocean762 authors', license: OWN_TERMS },
  { name: 'American English vowels', makers: 'Hillenbrand et al.', license: 'MIT' },
  { name: 'Everything is Free', makers: 'Software-Entwicklungskit', license: 'CC0' },
  { name: 'Is It Right?', makers: 'Lower Loveday', license: 'CC BY-SA' },
  { name: 'Bad Side', makers: 'Rxbyn', license: 'CC BY' },
  { name: 'Feel (Stripped)', makers: 'Cortez', license: 'CC BY' },
  { name: 'CHRISTMAS AVEC TOI', makers: "I'M FRESH! YOU'RE PRETTY!", license: 'CC BY' },
  { name: 'Esencia', makers: 'NANDOMALO', license: 'CC BY-SA' },
  { name: 'Fantasma', makers: 'LOS ROMBOS', license: 'CC BY-SA' },
  { name: 'Freifliegen', makers: 'Durch Dick und Dünn', license: 'CC BY-SA' },
  { name: 'Keine Lust', makers: 'Jonny M', license: 'CC BY-SA' },
  { name: "l'abandon", makers: 'FLO', license: 'CC BY' },
  { name: "Le musée d'air contemporain", makers: 'KPTN', license: 'CC BY' },
  { name: "Les files d'attente", makers: "LAW'", license: 'CC BY-SA' },
  { name: 'Mère nature', makers: "LAW'", license: 'CC BY-SA' },
  { name: 'Te Recuerdo', makers: 'WILSON WAY', license: 'CC BY-SA' },
  { name: 'JamendoLyrics word times', makers: 'Durand, Stoller and Ewert', license: 'MIT' },
  {
    name: 'Asterisk music on hold',
    makers: 'Macroform, Manolo Camp and Reno Project',
    license: 'CC BY-SA 3.0',
  },
  { name: 'Colobot music', makers: 'Daniel Roux, EPSITEC SA and TerranovaTeam', license: 'GPL 3+' },
  { name: 'Drascula music', makers: 'Alcachofa Soft', license: 'Drascula freeware license' },
  { name: 'Extreme Tux Racer music', makers: 'The Extreme Tux Racer authors', license: 'GPL 2+' },
  { name: 'Frets on Fire songs by Muldjord', makers: 'El Senator', license: 'CC BY-SA 3.0' },
  { name: 'Frets on Fire songs by Sectoid', makers: 'Sectoid', license: 'MIT' },
  { name: 'Frozen Bubble music', makers: 'The Frozen Bubble authors', license: 'GPL 2' },
  { name: 'Hedgewars music', makers: 'The Hedgewars authors', license: 'GPL 2 and CC BY-SA 3.0' },
  {
    name: 'HyperRogue music',
    makers: 'Shawn Parrotte, Will Savino and Lincoln Domina',
    license: 'CC BY and CC BY-SA 3.0',
  },
  { name: 'LinCity-NG music', makers: 'The LinCity-NG authors', license: 'GPL 2+' },
  { name: 'Neverball music', makers: 'The Neverball authors', license: 'GPL 2+' },
  { name: 'Planet Blupi music', makers: 'The Planet Blupi authors', license: 'GPL 3+' },
  { name: 'Endgame: Singularity music', makers: 'Max McCracken', license: 'CC BY-SA 3.0' },
  { name: 'SuperTux music', makers: 'The SuperTux team', license: 'GPL 2+ and GPL 3+' },
  {
    name: 'SuperTuxKart music',
    makers: 'The SuperTuxKart team and contributors',
    license: 'GPL, CC BY, CC BY-SA and CC0',
  },
  { name: 'Torus Trooper music', makers: 'Kenta Cho', license: 'BSD' },
  { name: 'WarMUX music', makers: 'The WarMUX team', license: 'GPL 2+' },
  {
    name: 'Warzone 2100 music',
    makers: 'Eidos Interactive and the Warzone 2100 Project',
    license: 'GPL 2+',
  },
  { name: 'Battle for Wesnoth music', makers: 'The Battle for Wesnoth authors', license: 'GPL 2+' },
  { name: 'X-Moto music', makers: 'The X-Moto authors', license: 'GPL 2+' },
  { name: 'Fluid R3 SoundFont', makers: 'Frank Wen and Toby Smithe', license: 'MIT' },
  { name: 'MuseScore General SoundFont', makers: 'S. Christian Collins et al.', license: 'MIT' },
  { name: 'TimGM6mb SoundFont', makers: 'Tim Brechbill and David Bolton', license: 'GPL 2' },
];
