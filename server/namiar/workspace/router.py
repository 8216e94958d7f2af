from fastapi import APIRouter

from namiar.accounts.dependencies import CurrentUser
from namiar.dependencies import SessionDependency
from namiar.workspace import service
from namiar.workspace.schemas import EditBatch, EditBatchResult, WorkspaceEntry

router = APIRouter(tags=["workspace"])


@router.get("/workspace")
async def list_workspace_entries(
    user: CurrentUser, session: SessionDependency
) -> list[WorkspaceEntry]:
    return await service.list_entries(session, user_id=user.id)


@router.post("/workspace/edits")
async def apply_edits(
    body: EditBatch, user: CurrentUser, session: SessionDependency
) -> EditBatchResult:
    return await service.apply_edits(session, user_id=user.id, edits=body.edits)
