from gatecue.cli import cli

cli()
