"""Text in both languages, and the formats of the values that it contains."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from babel import Locale, dates, lists, numbers

from namiar.language import Language
from namiar.tenders.facts import DurationUnit

_POLISH = Locale("pl")
_ENGLISH = Locale("en", "GB")
# Keyed by CLDR plural category.
_POLISH_UNITS = {
    DurationUnit.DAYS: {"one": "dzień", "few": "dni", "many": "dni"},
    DurationUnit.MONTHS: {"one": "miesiąc", "few": "miesiące", "many": "miesięcy"},
    DurationUnit.YEARS: {"one": "rok", "few": "lata", "many": "lat"},
}
_ENGLISH_UNITS = {
    DurationUnit.DAYS: {"one": "day", "other": "days"},
    DurationUnit.MONTHS: {"one": "month", "other": "months"},
    DurationUnit.YEARS: {"one": "year", "other": "years"},
}


@dataclass(frozen=True)
class Text:
    polish: str
    english: str

    def __add__(self, other: "Text") -> "Text":
        return Text(self.polish + other.polish, self.english + other.english)

    def format(self, **values: "Text | str | int") -> "Text":
        """Like `str.format`. Pass a notice's text only as a value: it can contain braces."""
        texts = {
            name: value if isinstance(value, Text) else Text(str(value), str(value))
            for name, value in values.items()
        }
        return Text(
            self.polish.format_map({name: text.polish for name, text in texts.items()}),
            self.english.format_map({name: text.english for name, text in texts.items()}),
        )

    def capitalize(self) -> "Text":
        """Unlike `str.capitalize`, this keeps the case of the other letters."""
        return Text(*(text[:1].upper() + text[1:] for text in (self.polish, self.english)))

    def get_translation(self, language: Language) -> str:
        return self.polish if language == Language.POLISH else self.english


def format_number(number: Decimal | float, pattern: str = "#,##0.##") -> Text:
    return Text(
        numbers.format_decimal(number, pattern, _POLISH),
        numbers.format_decimal(number, pattern, _ENGLISH),
    )


def format_amount(amount: Decimal) -> Text:
    number = format_number(amount, "#,##0.00" if amount % 1 else "#,##0")
    return Text("{number}\u00a0zł", "{number}\u00a0zł").format(number=number)


def format_date(day: date) -> Text:
    return Text(dates.format_date(day, "long", _POLISH), dates.format_date(day, "long", _ENGLISH))


def format_duration(count: int, unit: DurationUnit) -> Text:
    return Text(
        f"{count} {_POLISH_UNITS[unit][_POLISH.plural_form(count)]}",
        f"{count} {_ENGLISH_UNITS[unit][_ENGLISH.plural_form(count)]}",
    )


def format_list(texts: Collection[Text]) -> Text:
    return Text(
        lists.format_list([text.polish for text in texts], locale=_POLISH),
        lists.format_list([text.english for text in texts], locale=_ENGLISH),
    )
