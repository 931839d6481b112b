export interface ExportSection {
  table: string;
  /** A row is exported if one of these columns holds the member's ID. */
  ownerColumns: string[];
  /** Credentials, derived columns, and data that belongs to another member. */
  omittedColumns?: string[];
}

export const exportSections: Record<string, ExportSection> = {
  profile: {
    table: 'users',
    ownerColumns: ['id'],
    omittedColumns: ['auth_subject', 'photos_json', 'summary_json'],
  },
  termsAcceptances: { table: 'terms_acceptances', ownerColumns: ['user_id'] },
  sessions: { table: 'sessions', ownerColumns: ['user_id'], omittedColumns: ['id'] },
  media: { table: 'media', ownerColumns: ['owner_id'] },
  addedVenues: {
    table: 'venues',
    ownerColumns: ['added_by'],
    omittedColumns: ['search_words', 'search_keys', 'cover_json', 'cover_author_id'],
  },
  savedVenues: { table: 'saved_venues', ownerColumns: ['member_id'] },
  reviews: { table: 'reviews', ownerColumns: ['author_id'], omittedColumns: ['photos_json'] },
  guides: { table: 'guides', ownerColumns: ['editor_id'] },
  posts: { table: 'posts', ownerColumns: ['author_id'], omittedColumns: ['photos_json'] },
  postLikes: { table: 'post_likes', ownerColumns: ['member_id'] },
  comments: { table: 'comments', ownerColumns: ['author_id'] },
  stories: { table: 'stories', ownerColumns: ['author_id'] },
  follows: { table: 'follows', ownerColumns: ['follower_id'] },
  likesAndPasses: { table: 'likes', ownerColumns: ['from_id'] },
  matches: { table: 'matches', ownerColumns: ['user_a', 'user_b'], omittedColumns: ['user_a', 'user_b'] },
  messagesSent: { table: 'messages', ownerColumns: ['sender_id'] },
  meetupProposals: { table: 'meet_proposals', ownerColumns: ['proposer_id'] },
  meetupFeedback: { table: 'meetup_feedback', ownerColumns: ['member_id'] },
  trips: { table: 'trips', ownerColumns: ['member_id'] },
  tickets: { table: 'tickets', ownerColumns: ['user_id'], omittedColumns: ['token', 'short_code'] },
  waitlistEntries: { table: 'waitlist_entries', ownerColumns: ['member_id'] },
  metTonightOptIns: { table: 'met_tonight_guests', ownerColumns: ['member_id'] },
  payments: { table: 'payments', ownerColumns: ['payer_id'] },
  tipsSent: { table: 'tips', ownerColumns: ['from_id'], omittedColumns: ['to_id'] },
  tipsReceived: { table: 'tips', ownerColumns: ['to_id'], omittedColumns: ['from_id'] },
  wallet: { table: 'wallets', ownerColumns: ['member_id'] },
  withdrawals: { table: 'member_withdrawals', ownerColumns: ['member_id'] },
  points: { table: 'point_entries', ownerColumns: ['member_id'] },
  blocks: { table: 'blocks', ownerColumns: ['blocker_id'] },
  reports: { table: 'reports', ownerColumns: ['reporter_id'], omittedColumns: ['snapshot', 'chat_excerpt'] },
  notifications: {
    table: 'notifications',
    ownerColumns: ['recipient_id'],
    omittedColumns: ['actor_id', 'idempotency_key'],
  },
  notificationSettings: { table: 'notification_settings', ownerColumns: ['member_id'] },
};
