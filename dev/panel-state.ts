/** What the dev panel shows. */
export interface PanelState {
  now: string;
  deliveries: { channel: string; to: string; text: string; code?: string }[];
  accounts: { address: string; displayName: string; kind: 'member' | 'expert' | 'editor' }[];
  detectedCity: DetectedCity;
}

/** The address that the server is told a caller has, to try city detection. They are only looked up. */
export const callerAddresses = {
  Shanghai: '202.120.2.119',
  Chengdu: '202.115.32.43',
  Bangkok: '161.200.192.4',
  'Reykjavík (no venues)': '130.208.165.207',
  Unknown: '192.0.2.1',
};
export type DetectedCity = keyof typeof callerAddresses;
