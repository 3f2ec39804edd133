import ast
from collections import Counter
from pathlib import Path

from regulars import schemas


def test_schema_names_are_unique():
    """The description keys a schema by its class name, so a duplicate replaces the other."""
    name_counts = Counter(
        node.name
        for path in Path(schemas.__file__).parent.glob("*.py")
        for node in ast.parse(path.read_text(encoding="utf-8")).body
        if isinstance(node, ast.ClassDef)
    )

    assert [name for name, count in name_counts.items() if count > 1] == []
