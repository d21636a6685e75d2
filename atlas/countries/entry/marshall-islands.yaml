in: MH
source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/marshall-islands", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    passports: AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IT LT LU LV MT NL PL PT RO SE SI SK
  - entry: visa-free
    passports: US
  - entry: on-arrival
    days: 90
    note: Have a return or onward ticket to show.
    passports: AU CA JP KR NZ
