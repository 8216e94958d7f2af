from dev.actions import find_user, set_plan
from dev.environment import DevEnvironment
from dev.seed.definitions import SEED_PASSWORD, SeedAccount
from namiar.accounts.models import User
from namiar.accounts.schemas import SignUpRequest
from namiar.accounts.service import sign_up
from namiar.profiles.service import save_profile


async def get_or_create_user(environment: DevEnvironment, account: SeedAccount) -> User:
    """Return the account's user. A new one also gets the account's profile and plan."""
    if user := await find_user(environment, email=account.email):
        return user
    async with environment.session_factory() as session:
        grant = await sign_up(
            session,
            request=SignUpRequest(email=account.email, password=SEED_PASSWORD),
            client_address="127.0.0.1",
            settings=environment.settings,
        )
        user = await session.get_one(User, grant.account.id)
        await save_profile(session, user=user, profile_input=account.profile)
        await session.commit()
    await set_plan(environment, email=account.email, plan=account.plan)
    return user
