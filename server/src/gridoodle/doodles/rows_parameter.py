from collections.abc import Sequence
from typing import Any

from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, TableValuedAlias, any_, bindparam, func
from sqlalchemy.types import TypeEngine


class RowsParameter:
    """Binds a list of tuples as one array for each column, and offers them to a statement as a table."""

    def __init__(self, name: str, **column_types: type[TypeEngine[Any]]) -> None:
        self._arrays = [
            bindparam(f"{name}_{column_name}", type_=ARRAY(type_, dimensions=1))
            for column_name, type_ in column_types.items()
        ]
        self.table: TableValuedAlias = func.unnest(*self._arrays).table_valued(*column_types).render_derived(name)
        self.c = self.table.c

    def bind(self, rows: Sequence[tuple[object, ...]]) -> dict[str, list[object]]:
        return {array.key: [row[index] for row in rows] for index, array in enumerate(self._arrays)}

    def match_key(self, key: SQLColumnExpression[Any]) -> ColumnElement[bool]:
        """Join `key` to the first column. The redundant ANY gives every join order an index condition."""
        return (key == self.c[0]) & (key == any_(self._arrays[0]))
