"""Renders drafts as records of the bulletin's API, with `htmlBody` in the real markup."""

from collections.abc import Iterable
from dataclasses import replace
from datetime import timedelta
from pathlib import Path
from uuid import UUID
from zlib import crc32

from jinja2 import Environment, FileSystemLoader, StrictUndefined

from dev.notices import form_values
from dev.notices.drafts import (
    AnyDraft,
    ContractDraft,
    CorrectionDraft,
    LotDraft,
    NoticeDraft,
    ResultDraft,
    ResultLotDraft,
)
from namiar.bulletin.notices import LotOutcome
from namiar.bulletin.records import NoticeRecord, NoticeType
from namiar.clock import get_warsaw_date

_templates = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
)
_templates.globals.update(form=form_values, get_warsaw_date=get_warsaw_date, timedelta=timedelta)


def build_record(draft: AnyDraft) -> NoticeRecord:
    match draft:
        case ContractDraft():
            return build_contract_record(draft)
        case CorrectionDraft():
            return build_correction_record(draft)
        case ResultDraft():
            return build_result_record(draft)


def build_contract_record(contract: ContractDraft) -> NoticeRecord:
    lots = [_get_lot(contract, index + 1) for index in range(len(contract.lots) or 1)]
    return _build_common_fields(NoticeType.CONTRACT, contract, contract) | {
        "cpvCode": _format_cpv_field(lots),
        "submittingOffersDate": form_values.format_json_time(contract.deadline_at),
        "htmlBody": _render_body("contract", notice=contract, contract=contract, lots=lots),
    }


def build_correction_record(correction: CorrectionDraft) -> NoticeRecord:
    contract = correction.contract
    return _build_common_fields(NoticeType.CORRECTION, correction, contract) | {
        "orderType": None,
        "cpvCode": "",
        "htmlBody": _render_body("correction", notice=correction, contract=contract),
    }


def build_result_record(result: ResultDraft) -> NoticeRecord:
    contract = result.contract
    results_by_number = {lot.number: lot for lot in result.lots}
    lots_by_number = {number: _get_lot(contract, number) for number in results_by_number}
    # Segment N is lot N, and is empty for a lot that this notice does not cover.
    segments = [results_by_number.get(index + 1) for index in range(max(results_by_number))]
    return _build_common_fields(NoticeType.RESULT, result, contract) | {
        "cpvCode": _format_cpv_field(lots_by_number.values()),
        "procedureResult": ";".join(
            form_values.OUTCOME_CODES[lot.outcome] if lot else "" for lot in segments
        ),
        "contractors": [_build_contractor(lot) for lot in segments],
        "htmlBody": _render_body(
            "result",
            notice=result,
            contract=contract,
            lots_by_number=lots_by_number,
            has_lots=bool(contract.lots) or len(segments) > 1,
        ),
    }


def _build_common_fields(
    notice_type: NoticeType, notice: NoticeDraft, contract: ContractDraft
) -> NoticeRecord:
    notice_number = f"{notice.bzp_number}/{notice.version:02}"
    # As in the bulletin, `objectId` increases with the publication time.
    object_id = UUID(int=int(notice.published_at.timestamp()) << 92 | crc32(notice_number.encode()))
    return {
        "objectId": str(object_id),
        "noticeType": notice_type.value,
        "noticeNumber": notice_number,
        "bzpNumber": notice.bzp_number,
        "tenderId": contract.procedure_id,
        "publicationDate": form_values.format_json_time(notice.published_at),
        "orderObject": contract.title,
        "orderType": form_values.ORDER_TYPE_CODES[contract.order_type],
        "tenderType": f"1.1.{form_values.PROCEDURE_VARIANTS[contract.procedure_type]}",
        "isTenderAmountBelowEU": True,
        "organizationName": contract.authority.name,
        "organizationCity": contract.authority.city,
        "organizationProvince": str(contract.authority.voivodeship),
        "organizationCountry": "PL",
        "submittingOffersDate": None,
        "procedureResult": None,
        "contractors": None,
    }


def _get_lot(contract: ContractDraft, number: int) -> LotDraft:
    """Return lot `number` with its CPV codes filled in. An undivided contract is its own lot."""
    lot = contract.lots[number - 1] if contract.lots else LotDraft(description=contract.description)
    return replace(lot, cpv_codes=lot.cpv_codes or contract.cpv_codes)


def _format_cpv_field(lots: Iterable[LotDraft]) -> str:
    codes = dict.fromkeys(code for lot in lots for code in lot.cpv_codes)
    return ",".join(f"{code} ({form_values.get_polish_cpv_label(code)})" for code in codes)


def _build_contractor(lot: ResultLotDraft | None) -> dict[str, str | None]:
    if lot is None or lot.outcome != LotOutcome.AWARDED:
        return {"contractorName": None, "contractorCountry": None}
    return {"contractorName": lot.winner_name, "contractorCountry": "PL"}


def _render_body(template_name: str, **context: object) -> str:
    return _templates.get_template(f"{template_name}.html.jinja").render(context)
