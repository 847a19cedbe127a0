import subprocess
import sys


def test_worker_loads_no_geometry_or_typesetting_library(pytestconfig):
    command = [sys.executable, "-c", "import sys, app.main; print(*sys.modules)"]

    module_names = subprocess.check_output(command, cwd=pytestconfig.rootpath, text=True).split()

    assert {"numpy", "shapely", "pyproj", "typst"}.isdisjoint(module_names)
