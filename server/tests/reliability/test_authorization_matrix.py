import pytest

from tests.support.operations import OPERATIONS, create_scenario
from tests.support.users import create_couple

# stranger: premium, in another couple. partner: covered by the owner's premium. free: the partner
# after that premium has ended. former: the partner after an unlink, with premium of their own.
MATRIX = """
operation                       signed_out  stranger  partner  free  former
get_health                      200         200       200      200   200
send_sign_in_code               200         200       200      200   200
verify_sign_in_code             400         400       400      400   400
sign_in_with_platform           400         400       400      400   400
receive_app_store_notification  422         422       422      422   422
sign_out                        401         204       204      204   204
get_me                          401         200       200      200   200
update_me                       401         200       200      403   200
export_account                  401         200       200      200   200
delete_account                  401         204       204      204   204
get_entitlement                 401         200       200      200   200
create_subscription             401         200       200      200   200
get_home                        401         200       200      200   200
get_bank                        401         200       200      200   200
get_insights                    401         200       200      200   200
list_inbox                      401         200       200      200   200
list_history                    401         200       200      200   200
list_recent_sessions            401         200       200      200   200
create_invitation               401         409       409      409   200
cancel_invitation               401         204       204      204   204
open_invitation                 401         409       409      409   200
accept_invitation               401         409       409      409   200
unlink_couple                   401         204       204      204   204
start_session                   401         200       200      200   409
start_daily_session             401         200       200      200   409
send_custom_quiz                401         200       200      200   409
get_session                     401         404       200      200   404
delete_session                  401         404       204      204   404
submit_answers                  401         404       200      200   404
mark_result_seen                401         404       204      204   404
send_reminder                   401         404       204      204   404
create_note                     401         404       200      200   404
set_discussed                   401         404       204      204   404
get_feedback                    401         404       200      200   404
unlock_feedback                 401         404       200      200   404
upload_fallback_feedback        401         404       200      200   404
create_report                   401         404       204      204   409
get_couple_profile              401         200       200      403   409
update_couple_profile           401         200       200      403   409
get_couple_photo                401         404       200      403   409
upload_couple_photo             401         200       200      403   409
delete_couple_photo             401         204       204      204   409
list_badges                     401         200       200      403   409
mark_badges_seen                401         204       204      403   409
list_coach_messages             401         200       200      403   200
delete_coach_messages           401         204       204      204   204
"""
(_, *ROLES), *ROWS = map(str.split, MATRIX.strip().splitlines())
EXPECTED_STATUSES = {
    role: {operation_id: int(statuses[index]) for operation_id, *statuses in ROWS}
    for index, role in enumerate(ROLES)
}
ROLE_CHANGING_OPERATION_IDS = {"sign_out", "accept_invitation", "create_subscription"}


@pytest.fixture
def create_caller(app, client, execute_sql):
    async def set_premium_end(user, end_date):
        statement = "UPDATE users SET premium_until = :end_date WHERE id = :id"
        await execute_sql(statement, id=user.id, end_date=end_date)

    async def create_caller(role, scenario):
        if role == "signed_out":
            return client
        if role == "stranger":
            stranger, _ = await create_couple(app, is_premium=True)
            return stranger
        if role == "free":
            await set_premium_end(scenario.owner, "2020-01-01")
        if role == "former":
            await scenario.owner.delete("/couple")
            await set_premium_end(scenario.partner, "2100-01-01")
        return scenario.partner

    return create_caller


def test_openapi_file_has_each_route_of_the_app(app):
    paths = app.openapi()["paths"]

    routes = {(method.upper(), path) for path in paths for method in paths[path]}

    assert routes == set(OPERATIONS.values())


@pytest.mark.parametrize("role", ROLES)
async def test_each_operation_returns_the_status_of_its_matrix_row(app, create_caller, role):
    statuses = {}
    needs_scenario = True
    for operation_id, (method, _) in OPERATIONS.items():
        if needs_scenario:
            scenario = await create_scenario(app)
            caller = await create_caller(role, scenario)
        response = await scenario.send_request(caller, operation_id)
        statuses[operation_id] = response.status_code
        needs_scenario = response.is_success and (
            method == "DELETE" or operation_id in ROLE_CHANGING_OPERATION_IDS
        )

    assert statuses == EXPECTED_STATUSES[role]
