/** The organisation that runs this server, as the legal pages name it. */
export interface Operator {
  name: string;
  supportEmail: string;
}
