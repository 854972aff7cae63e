export interface TitledMessage {
  title: string;
  message: string;
}
