# `npm run test:production` runs these by their path. They start their own PostgreSQL and Redis.
collect_ignore = ["production"]
