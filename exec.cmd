@rem The npm scripts start with "exec" so that a stop signal reaches the server, not the shell.
@rem Windows has no such command, so this one just runs the rest of the line.
@%*
