-- The last valid response of the partner's feed.
CREATE TABLE recipe_feeds (
  feed_url text PRIMARY KEY,
  recipes jsonb NOT NULL,
  fetched_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE recipe_images (
  feed_url text NOT NULL REFERENCES recipe_feeds ON DELETE CASCADE,
  recipe_id text NOT NULL,
  source_url text NOT NULL,
  -- Null until the image is first requested.
  data_uri text,
  PRIMARY KEY (feed_url, recipe_id)
);
