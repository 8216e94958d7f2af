import pytest

from namiar.bulletin.notices import NoticeParseError
from namiar.bulletin.parsing.body import parse_notice_body


@pytest.mark.parametrize(
    "html",
    [
        '<h3>6.4.) Wadium: <span class="normal">Tak</span></h3>',
        "<h3>6.4) Wadium</h3> <p>\n  Tak </p>",
        "<h3>\n  6.4. Wadium: </h3> Tak <br/>",
    ],
)
def test_reads_every_value_layout(html):
    assert parse_notice_body(f"{html}<h3>6.5.) Inna</h3>Nie").get_value("6.4") == "Tak"


def test_numbering_inside_a_value_does_not_start_an_item():
    body = parse_notice_body("<h3>5.7.) Dokumenty</h3>Wykaz<br/>6.4.) Polisa")

    assert (body.get_value("5.7"), body.get_value("6.4")) == ("Wykaz\n6.4.) Polisa", "")


def test_styles_and_the_footer_are_not_part_of_the_last_value():
    html = "<h3>8.4.) Termin</h3>30 dni<style>p {}</style><footer hidden>2027-01-04</footer>"

    assert parse_notice_body(html).get_value("8.4") == "30 dni"


def test_decodes_entities_and_normalises_spaces():
    body = parse_notice_body("<h3>2.3.) Nazwa</h3>&#34;Nowa\u00a0\u2002dro\u00adga&#34;")

    assert body.get_value("2.3") == '"Nowa droga"'


@pytest.mark.parametrize("title", ["SEKCJA IX - INNE", "SEKCJA IX – INNE", "SEKCJA IX INNE"])
def test_reads_section_text_under_every_title_format(title):
    assert parse_notice_body(f"<h2>{title}</h2>Uwaga").get_section_text("IX") == "Uwaga"


@pytest.mark.parametrize("html", ["", " \n", "<!-- empty -->"])
def test_rejects_a_body_without_elements(html):
    with pytest.raises(NoticeParseError, match="htmlBody"):
        parse_notice_body(html)
