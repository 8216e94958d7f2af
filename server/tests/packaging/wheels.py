import os
import subprocess
import sys
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]


def run_command(*command, **options):
    """Run `command`, and show its output only if it fails."""
    result = subprocess.run(
        command, stdout=subprocess.PIPE, stderr=subprocess.STDOUT, text=True, **options
    )
    if result.returncode != 0:
        raise RuntimeError(f"command={command} exited with {result.returncode}:\n{result.stdout}")


def get_pip_environment():
    """With an unreachable index among several, pip's default of 5 retries delays every package."""
    return os.environ | {"PIP_RETRIES": "1"}


def build_wheel(output_directory):
    command = [sys.executable, "-m", "build", "--wheel", "--outdir", output_directory]
    run_command(*command, cwd=SERVER_DIRECTORY, env=get_pip_environment())
    [wheel_path] = output_directory.glob("*.whl")
    return wheel_path
