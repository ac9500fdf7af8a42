/**
 * What each kind of viewer gets from each route: the status, and a letter for each thing of the
 * subject's that shows anywhere in the answer.
 *
 *   S  their id or name       R  their public run           C  a comment of theirs
 *   E  their e-mail address   F  their followers-only run   Z  a place inside their hidden zone
 *                             P  their private run, or what is said on it
 *
 * `about` is the thing whose id the request carries. cast.ts says who the viewers are.
 */
export const TABLE = `
route                                       | about          | self     | follower | requester | stranger | blocked | blocker | signedOut | suspended | leaving | moderator

GET /runners/:id                            | subject        | 200 S    | 200 S    | 200 S     | 200 S    | 404     | 404     | 401       | 403       | 403     | 403
GET /runners/:id                            | friend         | 200      | 200 S    | 200       | 200      | 200     | 200     | 401       | 403       | 403     | 403
GET /runners/:id/followers                  | subject        | 200      | 200      | 404       | 404      | 404     | 404     | 401       | 403       | 403     | 403
GET /runners/:id/following                  | subject        | 200      | 200      | 404       | 404      | 404     | 404     | 401       | 403       | 403     | 403
GET /runners/:id/followers                  | friend         | 200 S    | 200 S    | 200 S     | 200 S    | 200     | 200     | 401       | 403       | 403     | 403
GET /runners/:id/following                  | friend         | 200 S    | 200 S    | 200 S     | 200 S    | 200     | 200     | 401       | 403       | 403     | 403
GET /runners/:id/runs                       | subject        | 200 SRFP | 200 SRF  | 200 SR    | 200 SR   | 404     | 404     | 401       | 403       | 403     | 403
GET /runners/:id/weeks                      | subject        | 200      | 200      | 200       | 200      | 404     | 404     | 401       | 403       | 403     | 403
GET /runners                                |                | 200      | 200 S    | 200 S     | 200 S    | 200     | 200     | 401       | 403       | 403     | 403
GET /me/suggestions                         |                | 200      | 200      | 200       | 200 S    | 200     | 200     | 401       | 403       | 403     | 403

POST /follows                               | subject        | 400      | 200      | 200       | 200      | 404     | 404     | 401       | 403       | 403     | 403
DELETE /follows/:id                         | subject        | 204      | 204      | 204       | 204      | 204     | 204     | 401       | 403       | 403     | 403
GET /me/requests                            |                | 200      | 200      | 200       | 200      | 200     | 200     | 401       | 403       | 403     | 403
PUT /me/requests/:id/approval               | subject        | 204      | 204      | 204       | 204      | 204     | 204     | 401       | 403       | 403     | 403
PUT /me/requests/approval                   |                | 204      | 204      | 204       | 204      | 204     | 204     | 401       | 403       | 403     | 403
DELETE /me/requests/:id                     | subject        | 204      | 204      | 204       | 204      | 204     | 204     | 401       | 403       | 403     | 403
DELETE /me/followers/:id                    | subject        | 204      | 204      | 204       | 204      | 204     | 204     | 401       | 403       | 403     | 403
GET /me/mutes                               |                | 200      | 200      | 200 S     | 200      | 200     | 200     | 401       | 403       | 403     | 403
PUT /me/mutes/:id                           | subject        | 400      | 204      | 204       | 204      | 204     | 204     | 401       | 403       | 403     | 403
DELETE /me/mutes/:id                        | subject        | 204      | 204      | 204       | 204      | 204     | 204     | 401       | 403       | 403     | 403
GET /me/blocks                              |                | 200      | 200      | 200       | 200      | 200     | 200 S   | 401       | 403       | 403     | 403
PUT /me/blocks/:id                          | subject        | 400      | 204      | 204       | 204      | 204     | 204     | 401       | 403       | 403     | 403
DELETE /me/blocks/:id                       | subject        | 204      | 204      | 204       | 204      | 204     | 204     | 401       | 403       | 403     | 403

POST /contacts/match                        |                | 200      | 200 S    | 200 S     | 200 S    | 200     | 200     | 401       | 403       | 403     | 403
POST /contacts/refresh                      |                | 200      | 200 S    | 200 S     | 200 S    | 200     | 200     | 401       | 403       | 403     | 403
DELETE /contacts                            |                | 204      | 204      | 204       | 204      | 204     | 204     | 401       | 403       | 403     | 403
PUT /contacts/dismissals/:id                | subject        | 204      | 204      | 204       | 204      | 404     | 404     | 401       | 403       | 403     | 403
DELETE /contacts/dismissals/:id             | subject        | 204      | 204      | 204       | 204      | 204     | 204     | 401       | 403       | 403     | 403
GET /me/identifiers                         |                | 200 E    | 200      | 200       | 200      | 200     | 200     | 401       | 403       | 403     | 403
PATCH /me/identifiers                       |                | 200 E    | 200      | 200       | 200      | 200     | 200     | 401       | 403       | 403     | 403
POST /me/identifiers/:kind/code             |                | 204      | 204      | 204       | 204      | 204     | 204     | 401       | 403       | 403     | 403
PUT /me/identifiers/:kind                   |                | 400      | 400      | 400       | 400      | 400     | 400     | 401       | 403       | 403     | 403
DELETE /me/identifiers/:kind                |                | 200 E    | 200      | 200       | 200      | 200     | 200     | 401       | 403       | 403     | 403

GET /me/inbox                               |                | 200      | 200 SC   | 200       | 200      | 200     | 200     | 401       | 403       | 403     | 403
GET /me/inbox/unread                        |                | 200      | 200      | 200       | 200      | 200     | 200     | 401       | 403       | 403     | 403
PUT /me/inbox/read                          |                | 204      | 204      | 204       | 204      | 204     | 204     | 401       | 403       | 403     | 403
GET /me/inbox/switches                      |                | 200      | 200      | 200       | 200      | 200     | 200     | 401       | 403       | 403     | 403
PUT /me/inbox/switches/:kind                |                | 200      | 200      | 200       | 200      | 200     | 200     | 401       | 403       | 403     | 403

GET /feed                                   |                | 200 SRFP | 200 SRF  | 200       | 200      | 200     | 200     | 401       | 403       | 403     | 403
GET /runs/:id                               | publicRun      | 200 SRZ  | 200 SR   | 200 SR    | 200 SR   | 404     | 404     | 401       | 403       | 403     | 403
GET /runs/:id                               | followersRun   | 200 SFZ  | 200 SF   | 404       | 404      | 404     | 404     | 401       | 403       | 403     | 403
GET /runs/:id                               | privateRun     | 200 SPZ  | 404      | 404       | 404      | 404     | 404     | 401       | 403       | 403     | 403
POST /runs                                  |                | 200 S    | 200      | 200       | 200      | 200     | 200     | 401       | 403       | 403     | 403
POST /runs                                  | publicRun      | 200 SRZ  | 409      | 409       | 409      | 409     | 409     | 401       | 403       | 403     | 403
PATCH /runs/:id                             | publicRun      | 200 SRZ  | 404      | 404       | 404      | 404     | 404     | 401       | 403       | 403     | 403
DELETE /runs/:id                            | publicRun      | 204      | 404      | 404       | 404      | 404     | 404     | 401       | 403       | 403     | 403
PUT /me/privacy-zone                        |                | 200 SE   | 200      | 200       | 200      | 200     | 200     | 401       | 403       | 403     | 403

POST /runs/:id/cheer                        | publicRun      | 200      | 200      | 200       | 200      | 404     | 404     | 401       | 403       | 403     | 403
POST /runs/:id/cheer                        | followersRun   | 200      | 200      | 404       | 404      | 404     | 404     | 401       | 403       | 403     | 403
POST /runs/:id/cheer                        | privateRun     | 200      | 404      | 404       | 404      | 404     | 404     | 401       | 403       | 403     | 403
DELETE /runs/:id/cheer                      | followersRun   | 200      | 200      | 404       | 404      | 404     | 404     | 401       | 403       | 403     | 403
GET /runs/:id/comments                      | friendsRun     | 200 SC   | 200 SC   | 200 SC    | 200 SC   | 200     | 200     | 401       | 403       | 403     | 403
GET /runs/:id/comments                      | publicRun      | 200      | 200      | 200       | 200      | 404     | 404     | 401       | 403       | 403     | 403
GET /runs/:id/comments                      | followersRun   | 200 SC   | 200 SC   | 404       | 404      | 404     | 404     | 401       | 403       | 403     | 403
GET /runs/:id/comments                      | privateRun     | 200 SP   | 404      | 404       | 404      | 404     | 404     | 401       | 403       | 403     | 403
POST /runs/:id/comments                     | publicRun      | 200 S    | 200      | 200       | 200      | 404     | 404     | 401       | 403       | 403     | 403
POST /runs/:id/comments                     | followersRun   | 200 S    | 200      | 404       | 404      | 404     | 404     | 401       | 403       | 403     | 403
POST /runs/:id/comments                     | privateRun     | 200 S    | 404      | 404       | 404      | 404     | 404     | 401       | 403       | 403     | 403
DELETE /comments/:id                        | comment        | 204      | 404      | 404       | 404      | 404     | 404     | 401       | 403       | 403     | 403

POST /media                                 | publicRun      | 200      | 404      | 404       | 404      | 404     | 404     | 401       | 403       | 403     | 403
POST /cards/video                           | overlay        | 415      | 404      | 404       | 404      | 404     | 404     | 401       | 403       | 403     | 403
GET /runs/:id/cards                         | publicRun      | 200      | 404      | 404       | 404      | 404     | 404     | 401       | 403       | 403     | 403
GET /cards/:id                              | card           | 200      | 404      | 404       | 404      | 404     | 404     | 401       | 403       | 403     | 403
GET /cards/:id/file                         | card           | 200      | 404      | 404       | 404      | 404     | 404     | 401       | 403       | 403     | 403
DELETE /cards/:id                           | card           | 204      | 204      | 204       | 204      | 204     | 204     | 401       | 403       | 403     | 403

GET /stations                               |                | 200 S    | 200 S    | 200 S     | 200 S    | 200     | 200     | 401       | 403       | 403     | 403
GET /stations/preview                       |                | 200      | 200      | 200       | 200      | 200     | 200     | 401       | 403       | 403     | 403
POST /stations                              |                | 200 S    | 200      | 200       | 200      | 200     | 200     | 401       | 403       | 403     | 403
GET /stations/:id                           | station        | 200 S    | 200 S    | 200 S     | 200 S    | 200     | 200     | 401       | 403       | 403     | 403
PATCH /stations/:id                         | station        | 200 S    | 403      | 403       | 403      | 403     | 403     | 401       | 403       | 403     | 403
GET /stations/:id/leaderboard               | station        | 200 S    | 200 S    | 200 S     | 200 S    | 200     | 200     | 401       | 403       | 403     | 403
GET /stations/:id/weeks                     | station        | 200      | 200      | 200       | 200      | 200     | 200     | 401       | 403       | 403     | 403

POST /reports                               | subject        | 403      | 204      | 204       | 204      | 404     | 404     | 401       | 403       | 403     | 403
POST /reports                               | followersRun   | 403      | 204      | 404       | 404      | 404     | 404     | 401       | 403       | 403     | 403
POST /reports                               | comment        | 403      | 204      | 204       | 204      | 404     | 404     | 401       | 403       | 403     | 403
POST /reports                               | privateComment | 403      | 404      | 404       | 404      | 404     | 404     | 401       | 403       | 403     | 403
GET /moderation/cases                       |                | 404      | 404      | 404       | 404      | 404     | 404     | 401       | 404       | 404     | 200 SFC
POST /moderation/cases/:id/decision         | case           | 404      | 404      | 404       | 404      | 404     | 404     | 401       | 404       | 404     | 204
GET /moderation/log                         |                | 404      | 404      | 404       | 404      | 404     | 404     | 401       | 404       | 404     | 200
GET /moderation/deletions                   |                | 404      | 404      | 404       | 404      | 404     | 404     | 401       | 404       | 404     | 200
POST /moderation/deletions/:id/retry        | deletion       | 404      | 404      | 404       | 404      | 404     | 404     | 401       | 404       | 404     | 409
POST /moderation/deletions/:id/now          | deletion       | 404      | 404      | 404       | 404      | 404     | 404     | 401       | 404       | 404     | 204
GET /moderation/receipts                    |                | 404      | 404      | 404       | 404      | 404     | 404     | 401       | 404       | 404     | 200

GET /me                                     |                | 200 SE   | 200      | 200       | 200      | 200     | 200     | 401       | 200       | 200     | 200
PATCH /me                                   |                | 200 SE   | 200      | 200       | 200      | 200     | 200     | 401       | 403       | 403     | 200
PUT /me/onboarded                           |                | 200 SE   | 200      | 200       | 200      | 200     | 200     | 401       | 403       | 403     | 403
POST /media                                 |                | 200      | 200      | 200       | 200      | 200     | 200     | 401       | 403       | 403     | 200
DELETE /me/avatar                           |                | 204      | 204      | 204       | 204      | 204     | 204     | 401       | 403       | 403     | 204
DELETE /auth/session                        |                | 204      | 204      | 204       | 204      | 204     | 204     | 401       | 204       | 204     | 204

GET /me/footprint                           |                | 200      | 200      | 200       | 200      | 200     | 200     | 401       | 200       | 200     | 200
POST /me/deletion/code                      |                | 204      | 204      | 204       | 204      | 204     | 204     | 401       | 204       | 204     | 204
POST /me/deletion                           |                | 400      | 400      | 400       | 400      | 400     | 400     | 401       | 400       | 400     | 400
GET /me/deletion                            |                | 404      | 404      | 404       | 404      | 404     | 404     | 401       | 404       | 200     | 404
POST /me/deletion/now                       |                | 404      | 404      | 404       | 404      | 404     | 404     | 401       | 404       | 204     | 404
DELETE /me/deletion                         |                | 200 SE   | 200      | 200       | 200      | 200     | 200     | 401       | 200       | 200     | 200
POST /me/export                             |                | 200      | 200      | 200       | 200      | 200     | 200     | 401       | 200       | 200     | 200
GET /me/export                              |                | 200      | 200      | 200       | 200      | 200     | 200     | 401       | 200       | 200     | 200
GET /me/export/:id                          | export         | 200      | 404      | 404       | 404      | 404     | 404     | 401       | 404       | 404     | 404
PUT /me/export/:id/downloaded               | export         | 204      | 404      | 404       | 404      | 404     | 404     | 401       | 404       | 404     | 404

POST /auth/email                            |                | 204      | 204      | 204       | 204      | 204     | 204     | 204       | 204       | 204     | 204
POST /auth/code                             |                | 400      | 400      | 400       | 400      | 400     | 400     | 400       | 400       | 400     | 400
POST /auth/link                             |                | 400      | 400      | 400       | 400      | 400     | 400     | 400       | 400       | 400     | 400
POST /auth/apple/nonce                      |                | 200      | 200      | 200       | 200      | 200     | 200     | 200       | 200       | 200     | 200
POST /auth/apple                            |                | 400      | 400      | 400       | 400      | 400     | 400     | 400       | 400       | 400     | 400
POST /auth/apple/notifications              |                | 400      | 400      | 400       | 400      | 400     | 400     | 400       | 400       | 400     | 400
POST /auth/console/email                    |                | 204      | 204      | 204       | 204      | 204     | 204     | 204       | 204       | 204     | 204
POST /auth/console/code                     |                | 400      | 400      | 400       | 400      | 400     | 400     | 400       | 400       | 400     | 400
POST /deletions/code                        |                | 204      | 204      | 204       | 204      | 204     | 204     | 204       | 204       | 204     | 204
POST /deletions                             |                | 400      | 400      | 400       | 400      | 400     | 400     | 400       | 400       | 400     | 400
GET /media/:id                              | avatar         | 200      | 200      | 200       | 200      | 200     | 200     | 200       | 200       | 200     | 200
GET /media/:id                              | export         | 404      | 404      | 404       | 404      | 404     | 404     | 404       | 404       | 404     | 404
GET /media/:id                              | card           | 404      | 404      | 404       | 404      | 404     | 404     | 404       | 404       | 404     | 404
GET /map                                    |                | 200      | 200      | 200       | 200      | 200     | 200     | 200       | 200       | 200     | 200
GET /map/tiles/:edition/:scheme/:z/:x/:y    |                | 200      | 200      | 200       | 200      | 200     | 200     | 200       | 200       | 200     | 200
GET /about                                  |                | 200      | 200      | 200       | 200      | 200     | 200     | 200       | 200       | 200     | 200
GET /health                                 |                | 200      | 200      | 200       | 200      | 200     | 200     | 200       | 200       | 200     | 200
GET /.well-known/apple-app-site-association |                | 404      | 404      | 404       | 404      | 404     | 404     | 404       | 404       | 404     | 404
GET /.well-known/assetlinks.json            |                | 404      | 404      | 404       | 404      | 404     | 404     | 404       | 404       | 404     | 404
`;
