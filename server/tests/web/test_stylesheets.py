import re
from collections import Counter
from pathlib import Path

from regulars import web

STATIC_DIRECTORY = Path(web.__file__).parent / "static"


def test_no_class_has_two_top_level_rules():
    """Every page loads every stylesheet, so a reused class name restyles another page."""
    text = "\n".join(path.read_text() for path in STATIC_DIRECTORY.glob("*.css"))

    rule_counts = Counter(re.findall(r"^(\.[\w-]+) \{", text, re.MULTILINE))

    assert [name for name, count in rule_counts.items() if count > 1] == []
