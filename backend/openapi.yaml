openapi: 3.0.3
info:
  title: Karwan API
  version: '1'
paths: {}
components: {}
servers:
- url: /api/v1
