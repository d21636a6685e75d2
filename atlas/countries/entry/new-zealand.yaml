in: NZ
source: { name: Immigration New Zealand, url: "https://www.immigration.govt.nz", asOf: 2026-02 }
rules:
  - entry: eta
    days: 90
    note: Request an NZeTA and pay the visitor levy at least three days ahead.
    passports: eu BR CA CH JP KR MX NO SG US
  - entry: eta
    days: 180
    note: Request an NZeTA and pay the visitor levy at least three days ahead.
    passports: GB
  - entry: visa-free
    passports: AU
  - entry: visa
    note: Apply online for a Visitor Visa, and allow several weeks.
    passports: CN IN ZA
