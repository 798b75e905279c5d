"""The answer that each role gets to each route's example. scenario.py describes the roles."""

ROLES = ("anonymous", "unrelated", "companion", "leader", "organiser")

# Any 2xx status.
OK = "ok"

EVERYONE = (OK, OK, OK, OK, OK)
SIGNED_IN = (401, OK, OK, OK, OK)
# The organiser of the scenario has no registration, and the role gives nothing on a golfer's route.
OWN_REGISTRATION = (401, OK, OK, OK, 404)
PARTICIPANTS = (401, OK, OK, OK, 409)
GROUP_MEMBERS = (401, 404, OK, OK, 404)
GROUP_LEADER = (401, 404, 403, OK, 404)
DRIVER = (401, 403, 403, OK, 403)
RECIPIENT = (401, 404, 404, OK, 404)
BOTH_PARTIES = (401, 404, OK, OK, 404)
ORGANISERS = (401, 403, 403, 403, OK)

# The routes outside the API. None of them reads a session token.
PUBLIC_PAGE_PATHS = [
    "/.well-known/apple-app-site-association",
    "/.well-known/assetlinks.json",
    "/health",
    "/join-assets/{file_name}",
    "/join/{code}",
    "/ready",
]

PERMISSION_MATRIX = {
    "POST /auth/request-code": EVERYONE,
    "POST /auth/verify": EVERYONE,
    "POST /auth/sign-out": SIGNED_IN,
    "GET /me": SIGNED_IN,
    "PATCH /me": SIGNED_IN,
    "DELETE /me": SIGNED_IN,
    "GET /me/tours": SIGNED_IN,
    "GET /home": SIGNED_IN,
    "GET /notifications": SIGNED_IN,
    "POST /notifications/read-all": SIGNED_IN,
    # Another user's id changes nothing here and in the decline below; test_permissions.py shows it.
    "POST /notifications/{notification_id}/read": SIGNED_IN,
    "POST /invitations/{invitation_id}/decline": SIGNED_IN,
    "GET /invites/{code}": EVERYONE,
    "POST /invites/{code}/join": SIGNED_IN,
    "GET /tours": SIGNED_IN,
    "GET /tours/{tour_id}": SIGNED_IN,
    "POST /tours/{tour_id}/registration": SIGNED_IN,
    "GET /tours/{tour_id}/registration": OWN_REGISTRATION,
    "PATCH /tours/{tour_id}/registration": OWN_REGISTRATION,
    "POST /tours/{tour_id}/registration/submit": OWN_REGISTRATION,
    "POST /tours/{tour_id}/registration/cancel": OWN_REGISTRATION,
    "GET /tours/{tour_id}/invoice": OWN_REGISTRATION,
    "GET /tours/{tour_id}/summary": OWN_REGISTRATION,
    "POST /tours/{tour_id}/group": PARTICIPANTS,
    "POST /tours/{tour_id}/group/leave": SIGNED_IN,
    "GET /tours/{tour_id}/group": GROUP_MEMBERS,
    "GET /tours/{tour_id}/group/travel": GROUP_MEMBERS,
    "POST /tours/{tour_id}/group/members": GROUP_LEADER,
    "DELETE /tours/{tour_id}/group/members/{member_id}": GROUP_LEADER,
    "POST /tours/{tour_id}/group/reset-code": GROUP_LEADER,
    "POST /tours/{tour_id}/group/assign-car": GROUP_LEADER,
    "POST /tours/{tour_id}/group/assign-room": GROUP_LEADER,
    "POST /tours/{tour_id}/group/assign-flights": GROUP_LEADER,
    "GET /tours/{tour_id}/cars": PARTICIPANTS,
    "GET /tours/{tour_id}/cars/quote": PARTICIPANTS,
    # The companion and the leader already have a car.
    "POST /tours/{tour_id}/cars": (401, OK, 409, 409, 409),
    "PATCH /cars/{car_id}": DRIVER,
    "POST /cars/{car_id}/cancel": DRIVER,
    # The leader is the driver here, and the creator of the flight below.
    "POST /cars/{car_id}/seats": (401, OK, OK, 409, 409),
    "POST /car-seats/{request_id}/accept": RECIPIENT,
    "POST /car-seats/{request_id}/decline": RECIPIENT,
    "POST /car-seats/{request_id}/cancel": BOTH_PARTIES,
    "GET /tours/{tour_id}/flights": PARTICIPANTS,
    "POST /tours/{tour_id}/flights": PARTICIPANTS,
    "POST /flights/{flight_id}/members": (401, OK, OK, 409, 409),
    "POST /flight-members/{request_id}/accept": RECIPIENT,
    "POST /flight-members/{request_id}/decline": RECIPIENT,
    "POST /flight-members/{request_id}/cancel": BOTH_PARTIES,
    "GET /tours/{tour_id}/room-shares": PARTICIPANTS,
    # The companion already shares a room, and not with the leader.
    "POST /tours/{tour_id}/room-shares": (401, OK, 409, OK, 409),
    "POST /room-shares/{request_id}/accept": RECIPIENT,
    "POST /room-shares/{request_id}/decline": RECIPIENT,
    "POST /room-shares/{request_id}/cancel": (401, 404, OK, 404, 404),
    "POST /organiser/payments/{payment_id}/void": ORGANISERS,
    "GET /organiser/registrations/{registration_id}": ORGANISERS,
    "GET /organiser/tours": ORGANISERS,
    "POST /organiser/tours": ORGANISERS,
    "DELETE /organiser/tours/{tour_id}": ORGANISERS,
    "GET /organiser/tours/{tour_id}": ORGANISERS,
    "PATCH /organiser/tours/{tour_id}": ORGANISERS,
    "GET /organiser/tours/{tour_id}/announcements": ORGANISERS,
    "POST /organiser/tours/{tour_id}/announcements": ORGANISERS,
    "POST /organiser/tours/{tour_id}/assign-car": ORGANISERS,
    "POST /organiser/tours/{tour_id}/assign-room": ORGANISERS,
    "POST /organiser/tours/{tour_id}/cancel": ORGANISERS,
    "POST /organiser/tours/{tour_id}/close": ORGANISERS,
    "GET /organiser/tours/{tour_id}/dashboard": ORGANISERS,
    "POST /organiser/tours/{tour_id}/draw": ORGANISERS,
    "GET /organiser/tours/{tour_id}/draw/preview": ORGANISERS,
    "POST /organiser/tours/{tour_id}/duplicate": ORGANISERS,
    "POST /organiser/tours/{tour_id}/golfers": ORGANISERS,
    "GET /organiser/tours/{tour_id}/golfers/{user_id}/cars": ORGANISERS,
    "GET /organiser/tours/{tour_id}/golfers/{user_id}/registration": ORGANISERS,
    "PATCH /organiser/tours/{tour_id}/golfers/{user_id}/registration": ORGANISERS,
    "POST /organiser/tours/{tour_id}/golfers/{user_id}/registration/cancel": ORGANISERS,
    "POST /organiser/tours/{tour_id}/golfers/{user_id}/registration/promote": ORGANISERS,
    "POST /organiser/tours/{tour_id}/golfers/{user_id}/registration/submit": ORGANISERS,
    "GET /organiser/tours/{tour_id}/golfers/{user_id}/room-mates": ORGANISERS,
    "POST /organiser/tours/{tour_id}/impact": ORGANISERS,
    "GET /organiser/tours/{tour_id}/payments": ORGANISERS,
    "POST /organiser/tours/{tour_id}/payments": ORGANISERS,
    "POST /organiser/tours/{tour_id}/publish": ORGANISERS,
    "GET /organiser/tours/{tour_id}/registrations": ORGANISERS,
    "GET /organiser/tours/{tour_id}/registrations.csv": ORGANISERS,
    "GET /organiser/tours/{tour_id}/registrations.xlsx": ORGANISERS,
    "POST /organiser/tours/{tour_id}/reopen": ORGANISERS,
    "GET /organiser/tours/{tour_id}/supplier-lists": ORGANISERS,
    "GET /organiser/tours/{tour_id}/tee-sheets": ORGANISERS,
    "POST /organiser/tours/{tour_id}/tee-sheets/publish": ORGANISERS,
    "POST /organiser/tours/{tour_id}/tee-sheets/{stop_id}/flight-moves": ORGANISERS,
    "POST /organiser/tours/{tour_id}/tee-sheets/{stop_id}/golfer-moves": ORGANISERS,
    "PUT /organiser/tours/{tour_id}/tee-sheets/{stop_id}/times": ORGANISERS,
}
