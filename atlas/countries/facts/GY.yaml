english: English is official, and people speak Creolese among themselves.
weekend: [6, 7]
money:
  cards: Cards work in Georgetown's larger businesses.
  cash: Take Guyana dollars to the interior.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "911", ambulance: "913", fire: "912" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: The yellow fever vaccine is advised, and proof may be asked for. Malaria occurs inland.
  care: Care is limited. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are mostly on the coast.
customs:
  greeting: Say good morning before asking anything.
  dining: Try the pepper sauce with care.
  dress: Wear long sleeves in the forest.
  shopHours: Most shops shut on Sundays.
  alcohol: The drinking age is 18.
  manners:
    - Indigenous villages require permission to visit.
    - Sex between men is illegal.
safety:
  overview: Robbery is common in Georgetown, while the interior is calm.
  night: Take a taxi after dark.
  tips:
    - Take care around Stabroek Market and the sea wall.
advisory:
  score: 2
  reason: The main concern is crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/guyana", asOf: 2026-08 }
transport:
  taxis: Ring a taxi firm, and avoid minibuses.
  driving: Traffic keeps to the left. Do not drive between towns after dark.
