from fastapi import APIRouter

from afterlisten.routes.dependencies import TransactionDep
from afterlisten.schemas.reports import ReportCreate
from afterlisten.services import reports

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=204)
async def create_report(transaction: TransactionDep, body: ReportCreate) -> None:
    """A repeated report of unchanged text updates the viewer's earlier report."""
    await reports.create_report(transaction, body)
