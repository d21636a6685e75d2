in: CY
source: { name: Government of Cyprus, url: "https://www.gov.cy", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: The days are counted in any period of 180. Arrive through Larnaca or Paphos, since airports in the north are not recognised.
    passports: AE AR AU BR CA CL GB IL JP KR MX NZ SG US
  - entry: visa-free
    passports: AT BE BG CH CZ DE DK EE ES FI FR GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK
  - entry: visa
    note: A valid multiple-entry Schengen visa is accepted instead.
    passports: CN IN ZA
