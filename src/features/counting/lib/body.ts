export interface Body {
  ts: number;
}
