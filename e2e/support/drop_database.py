"""Drops the database that DATABASE_URL names."""

import os

import psycopg
from psycopg import conninfo, sql

database_url = os.environ["DATABASE_URL"]
database_name = conninfo.conninfo_to_dict(database_url)["dbname"]
with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
    connection.execute(sql.SQL("DROP DATABASE {} (FORCE)").format(sql.Identifier(database_name)))
