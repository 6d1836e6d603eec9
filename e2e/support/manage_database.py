"""Creates (`copy TEMPLATE_NAME`) or drops (`drop`) the database that DATABASE_URL names."""

import os
import sys

import psycopg
from psycopg import conninfo, sql

STATEMENTS = {
    "copy": sql.SQL("CREATE DATABASE {} TEMPLATE {}"),
    "drop": sql.SQL("DROP DATABASE {} (FORCE)"),
}

action, *template_names = sys.argv[1:]
database_url = os.environ["DATABASE_URL"]
names = [conninfo.conninfo_to_dict(database_url)["dbname"], *template_names]
with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
    connection.execute(STATEMENTS[action].format(*map(sql.Identifier, names)))
