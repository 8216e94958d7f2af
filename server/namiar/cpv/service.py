import re
from collections.abc import Iterable

from namiar.cpv.code_lists import parse_code_list
from namiar.cpv.schemas import CpvEntry, CpvProblem, CpvSearchResult
from namiar.cpv.search import find_codes_by_label, find_codes_by_prefix
from namiar.cpv.vocabulary import get_cpv_category
from namiar.errors import DomainError, ErrorCode
from namiar.language import Language

_INCOMPLETE_CODE = re.compile(r"(?:[0-9][.\s]*){1,7}")


def describe_cpv_codes(codes: Iterable[str], language: Language) -> list[CpvEntry]:
    """Label `codes`. A code outside the vocabulary, which a notice may state, has no label."""
    return [
        CpvEntry(code=category.code, label=category.get_label(language))
        if (category := get_cpv_category(code))
        else CpvEntry(code=code, label="")
        for code in codes
    ]


def normalize_cpv_codes(texts: Iterable[str]) -> list[str]:
    """Return the distinct codes in `texts` as `NNNNNNNN-N`. Each text is a code or a list."""
    codes: list[str] = []
    for text in filter(str.strip, texts):
        code_list = parse_code_list(text)
        if code_list.problems:
            raise DomainError(ErrorCode.INVALID_CPV_CODE, _describe_problem(code_list.problems[0]))
        if not code_list.codes:
            raise DomainError(ErrorCode.INVALID_CPV_CODE, f"{text.strip()!r} is not a CPV code")
        codes += code_list.codes
    return list(dict.fromkeys(codes))


def search_vocabulary(*, query: str, language: Language) -> CpvSearchResult:
    code_list = parse_code_list(query)
    if _INCOMPLETE_CODE.fullmatch(query.strip()):
        codes = find_codes_by_prefix(re.sub(r"\D", "", query))
    elif code_list.codes or code_list.problems:
        return CpvSearchResult(
            entries=describe_cpv_codes(code_list.codes, language),
            problems=code_list.problems,
            is_code_list=True,
        )
    else:
        codes = find_codes_by_label(query)
    return CpvSearchResult(
        entries=describe_cpv_codes(codes, language), problems=[], is_code_list=False
    )


def _describe_problem(problem: CpvProblem) -> str:
    if problem.reason == "unknown_code":
        return f"CPV code {problem.input} does not exist"
    return f"CPV code {problem.input} has a wrong check digit; expected {problem.expected_code}"
