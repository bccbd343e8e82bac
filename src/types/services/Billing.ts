// TODO: implement.
export interface Billing {
  getProduct(): Promise<unknown>;
}
