/** Weakest first: a skill range is a slice of this list. */
export const SKILL_LEVELS = ['beginner', 'intermediate', 'advanced', 'expert'];
export const RATED_TIME_CONTROLS = ['bullet', 'blitz', 'rapid', 'classical'];
export const TIME_CONTROLS = [...RATED_TIME_CONTROLS, 'mixed'];

export const EVENT_TYPES = ['meetup', 'tournament', 'session'];
export const EVENT_STATES = ['live', 'full', 'cancelled', 'ended', 'hidden'];
/** The type chips. Sessions belong to the club chip. */
export const LISTING_TYPES = ['meetup', 'tournament', 'club'];
export const DISTANCE_BANDS = ['<5', '5-20', '20-50'];
export const MY_EVENT_LISTS = ['going', 'hosting', 'past'];
export const SERIES_SCOPES = ['one', 'following'];

export const RELATIONSHIPS = ['self', 'none', 'outgoing', 'incoming', 'friends'];
export const MESSAGE_AUDIENCES = ['city', 'friends'];
export const RSVP_AUDIENCES = ['everyone', 'friends'];

export const RATING_SOURCES = ['lichess', 'chesscom', 'fide'];
export const REPORT_TARGETS = ['user', 'event', 'club', 'message'];
