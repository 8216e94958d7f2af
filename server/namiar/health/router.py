from fastapi import APIRouter

from namiar.bulletin.progress import get_last_successful_import_time
from namiar.clock import get_current_time
from namiar.dependencies import SessionDependency
from namiar.health.schemas import Health

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health(session: SessionDependency) -> Health:
    import_time = await get_last_successful_import_time(session)
    age_seconds = int((get_current_time() - import_time).total_seconds()) if import_time else None
    return Health(database="ok", last_import_at=import_time, last_import_age_seconds=age_seconds)
