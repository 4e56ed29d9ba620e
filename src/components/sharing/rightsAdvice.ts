export const RIGHTS_ADVICE =
  'Use music that you hold the rights to, and check before you share publicly. Sites may mute or remove a song that belongs to someone else.';
