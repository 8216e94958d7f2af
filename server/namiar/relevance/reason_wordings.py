"""The clauses of a match's reason."""

from typing import NamedTuple

from namiar.language import Language


class Wording(NamedTuple):
    """Keywords and labels cannot be inflected, so no word of a template agrees with them."""

    keyword: str
    conjunction: str
    speciality: str
    in_title: str
    in_lot: str
    in_lots: str
    in_many_lots: str
    in_scope: str
    also_in_scope: str
    similar_scope: str
    fitting_scope: str
    own_code: str
    descendant_code: str
    related_code: str
    weak_match: str
    own_region: str


WORDINGS = {
    Language.POLISH: Wording(
        keyword="{keyword}",
        conjunction=" i ",
        speciality="{keywords} to Twoja specjalność",
        in_title="{keywords}, jak w Twoim profilu",
        in_lot="{keywords} w części {lot_numbers}",
        in_lots="{keywords} w częściach {lot_numbers}",
        in_many_lots="{keywords} w {lot_count} częściach zamówienia",
        in_scope="{keywords} w zakresie zamówienia",
        also_in_scope="w zakresie także {keywords}",
        similar_scope="Zakres zbliżony do frazy „{keyword}”",
        fitting_scope="Zakres zamówienia pasuje do Twojego profilu",
        own_code="kod CPV z Twojego profilu",
        descendant_code="kod CPV z Twojej kategorii",
        related_code="kod CPV zbliżony do Twojego",
        weak_match="sprawdź, czy odpowiada Ci cały zakres",
        own_region="zamawiający z Twojego regionu",
    ),
    Language.ENGLISH: Wording(
        keyword="“{keyword}”",
        conjunction=" and ",
        speciality="Your speciality: {keywords}",
        in_title="About {keywords}, as in your profile",
        in_lot="Lot {lot_numbers} covers {keywords}",
        in_lots="Lots {lot_numbers} cover {keywords}",
        in_many_lots="{lot_count} lots cover {keywords}",
        in_scope="Includes {keywords}",
        also_in_scope="also includes {keywords}",
        similar_scope="The scope is close to “{keyword}”",
        fitting_scope="The scope fits your profile",
        own_code="a CPV code from your profile",
        descendant_code="a CPV code in your category",
        related_code="a CPV code close to yours",
        weak_match="check that the whole scope suits you",
        own_region="the buyer is in your region",
    ),
}
