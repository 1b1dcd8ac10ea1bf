from sqlalchemy import func, select, update
from sqlalchemy.orm import Session


class Store:
    """Reads and writes the test database directly, without the school filter."""

    def __init__(self, engine):
        self.engine = engine

    def add(self, row):
        with Session(self.engine, expire_on_commit=False) as db_session:
            db_session.add(row)
            db_session.commit()
        return row

    def update(self, row, **values):
        model = type(row)
        with self.engine.begin() as connection:
            connection.execute(update(model).where(model.id == row.id).values(**values))

    def get(self, model, row_id):
        with Session(self.engine) as db_session:
            return db_session.get(model, row_id)

    def reload(self, row):
        return self.get(type(row), row.id)

    def list_rows(self, model, **filters):
        with Session(self.engine) as db_session:
            return db_session.scalars(select(model).filter_by(**filters)).all()

    def count_rows(self, model, **filters):
        with Session(self.engine) as db_session:
            return db_session.scalar(select(func.count()).select_from(model).filter_by(**filters))
