in: AU
source: { name: Australian Department of Home Affairs, url: "https://immi.homeaffairs.gov.au", asOf: 2026-02 }
rules:
  - entry: eta
    days: 90
    note: Apply online for the free eVisitor before you fly.
    passports: eu CH GB IS LI NO
  - entry: eta
    days: 90
    note: Apply in the Australian ETA app before you fly.
    passports: CA HK JP KR MY SG US
  - entry: visa-free
    note: You are given a Special Category visa at the border.
    passports: NZ
  - entry: e-visa
    note: Apply online for a Visitor visa (subclass 600), and allow several weeks.
    passports: BR CN IN MX ZA
