export interface Audio {}
