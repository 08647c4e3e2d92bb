"""Authors' names with their parts, in CSL-JSON: `family`, `given` and `suffix`, or `literal`."""

from pincite.integrations.plain_text import normalize_text

CslName = dict[str, str]


def build_name(family: str, given: str = "", suffix: str = "") -> CslName:
    """A name without a given part is an organization's, and is never abbreviated or inverted."""
    parts = {"given": given, "family": family, "suffix": suffix}
    name = {key: normalize_text(part) for key, part in parts.items() if normalize_text(part)}
    return name if "given" in name and "family" in name else {"literal": format_name(name)}


def parse_inverted_name(text: str) -> CslName:
    """Reads "Family, Given" or "Family, Given, Suffix"."""
    family, _, remainder = text.partition(",")
    given, _, suffix = remainder.partition(",")
    return build_name(family, given, suffix)


def format_name(name: CslName) -> str:
    return " ".join(name[key] for key in ("literal", "given", "family", "suffix") if key in name)
