in: PY
source: { name: Migration Directorate of Paraguay, url: "https://migraciones.gov.py", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Make sure that you get an entry stamp at a land border.
    passports: eu AR BR CH CL GB JP MX NO ZA
  - entry: visa-free
    note: This waiver may be time-limited, so check that it covers your dates.
    passports: AU CA NZ SG US
  - entry: visa
    passports: CN IN
  - entry: visa-free
    days: 30
    passports: KR
