export interface Video {}
