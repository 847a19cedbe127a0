from concurrent.futures import ThreadPoolExecutor

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=part"}
MULTIPART_FILE_PREFIX = (
    b'--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
)


def get_error(response):
    return response.status_code, response.json().get("code")


def run_concurrently(function, arguments):
    """Call `function` once per argument, all at once, and return the results in order."""
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))


def sort_statuses(responses):
    return sorted(response.status_code for response in responses)
