"""Hypothesis strategies for unusual but well-meant requests."""

from hypothesis import strategies as st

from tests.security.operations import resolve_schema

UNUSUAL_FRAGMENTS = (
    "\x00",
    "\ud83d",
    "\udea7",
    "🚧",
    "👩‍👩‍👧",
    "\u202e",
    "\u00a0",
    "\u0301",
    " ",
    "\r\n",
    "İ",
    "ß",
    "²",
    "٣",
    "%",
    "_",
    "\\",
    "'",
    '"',
    ",",
    "-",
    "(",
    "*",
    "<b>",
    "żółć",
    "droga",
    "45233120",
    "9" * 30,
    "@drobex.example",
)
UNUSUAL_NUMBERS = (
    0,
    -1,
    0.005,
    1e-320,
    99_999_999.999,
    2**31,
    2**53 - 1,
    2**63,
    10**400,
    1e308,
    float("inf"),
    float("nan"),
    "1e-99999",
    "1e99999",
    "20 000",
)
UNUSUAL_TIMES = (
    "0001-01-01T00:00:00Z",
    "0001-01-01T00:00:00+14:00",
    "1969-12-31T23:59:59Z",
    "2027-03-28T02:30:00+01:00",
    "2027-01-08T12:00:00+23:59",
    "9999-12-31T23:59:59.999999-12:00",
)

unusual_texts = st.lists(st.sampled_from(UNUSUAL_FRAGMENTS) | st.characters(), max_size=6).map(
    "".join
)


def build_value_strategy(schema, valid_value=None):
    """Return values of the shape of `schema`.

    Parts of `valid_value` are kept at random, so that requests get past validation.
    """
    unusual_values = _build_unusual_strategy(resolve_schema(schema), valid_value)
    if valid_value is None or isinstance(valid_value, dict | list):
        return unusual_values
    return st.just(valid_value) | unusual_values


def _build_unusual_strategy(schema, valid_value):
    match schema:
        case {"anyOf": alternatives} | {"oneOf": alternatives}:
            return st.one_of([build_value_strategy(alternative) for alternative in alternatives])
        case {"const": value}:
            return st.just(value)
        case {"enum": values}:
            return st.sampled_from(values)
        case {"type": "object"}:
            return _build_object_strategy(schema, valid_value or {})
        case {"type": "array"}:
            items = build_value_strategy(schema["items"], valid_value[0] if valid_value else None)
            return st.lists(items, min_size=1, max_size=3)
        case {"format": "uuid"}:
            return st.uuids().map(str)
        case {"format": "date-time"}:
            return st.sampled_from(UNUSUAL_TIMES)
        case {"pattern": pattern}:
            return st.from_regex(pattern)
        case {"type": "string"}:
            return unusual_texts | unusual_texts.map(lambda text: text + (valid_value or ""))
        case {"type": "integer" | "number"}:
            return st.sampled_from(UNUSUAL_NUMBERS)
        case {"type": "boolean"}:
            return st.booleans()
        case {"type": "null"}:
            return st.none()
    raise ValueError(f"no strategy for schema={schema}")


def _build_object_strategy(schema, valid_object):
    strategies = {
        name: build_value_strategy(property_schema, valid_object.get(name))
        for name, property_schema in schema["properties"].items()
    }
    required_names = {*schema.get("required", ()), *valid_object}
    return st.fixed_dictionaries(
        {name: strategy for name, strategy in strategies.items() if name in required_names},
        optional={
            name: strategy for name, strategy in strategies.items() if name not in required_names
        },
    )
