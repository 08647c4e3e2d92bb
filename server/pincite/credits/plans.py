from dataclasses import dataclass

from pincite.models.user import Plan

GIGABYTE = 1024**3


@dataclass(frozen=True)
class Allowance:
    monthly_credits: int
    storage_bytes: int


ALLOWANCES = {
    Plan.FREE: Allowance(monthly_credits=100, storage_bytes=1 * GIGABYTE),
    Plan.PRO: Allowance(monthly_credits=2000, storage_bytes=20 * GIGABYTE),
}
