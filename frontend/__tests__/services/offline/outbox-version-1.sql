-- outbox.db as format version 1 wrote it. Never edit it: every later version must open it whole.
CREATE TABLE outbox (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  user_id TEXT NOT NULL,
  episode_id INTEGER NOT NULL,
  episode_json TEXT NOT NULL,
  write_json TEXT NOT NULL,
  queued_at TEXT NOT NULL,
  refusal TEXT,
  UNIQUE (user_id, episode_id)
);
CREATE TABLE drafts (
  user_id TEXT NOT NULL,
  episode_id INTEGER NOT NULL,
  draft_json TEXT NOT NULL,
  PRIMARY KEY (user_id, episode_id)
);
INSERT INTO outbox VALUES (1, 'user-1', 1,
  '{"id":1,"title":"Episode 1","podcast_id":1,"podcast_title":"Night Kitchen","podcast_image_url":null,"image_url":null,"published_at":null,"duration_sec":3600,"is_in_listen_later":false,"viewer_log":null}',
  '{"listened_on":"2027-01-05","rating":7.5,"review":"Café stories 🎧","favorite":true,"spoiler":true}',
  '2027-01-05T12:00:00.000Z', NULL);
INSERT INTO outbox VALUES (2, 'user-1', 2,
  '{"id":2,"title":"Episode 2","podcast_id":1,"podcast_title":"Night Kitchen","podcast_image_url":null,"image_url":null,"published_at":null,"duration_sec":3600,"is_in_listen_later":false,"viewer_log":null}',
  'null',
  '2027-01-05T12:00:00.000Z', NULL);
INSERT INTO outbox VALUES (3, 'user-1', 3,
  '{"id":3,"title":"Episode 3","podcast_id":1,"podcast_title":"Night Kitchen","podcast_image_url":null,"image_url":null,"published_at":null,"duration_sec":3600,"is_in_listen_later":false,"viewer_log":null}',
  '{"listened_on":"2027-01-05","review":"Refused text"}',
  '2027-01-05T12:00:00.000Z', 'refused');
INSERT INTO drafts VALUES ('user-1', 4, '{"rating":9,"review":"Half a thou"}');
PRAGMA user_version = 1;
