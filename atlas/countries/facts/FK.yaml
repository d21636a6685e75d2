english: English is spoken everywhere.
weekend: [6, 7]
money:
  cards: Cards work in Stanley.
  cash: Bring British pounds, since cash machines are scarce.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "999", ambulance: "999", fire: "999" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: Stanley has the only hospital. Take insurance that covers a medical flight out.
  pharmacies: The hospital has the only pharmacy.
customs:
  greeting: Say hello, and wave to other drivers.
  dining: Book dinner. Smoko is the morning break for tea and cake.
  dress: Bring windproof layers and sunscreen.
  shopHours: Shops keep short hours.
  alcohol: The drinking age is 18.
  manners:
    - Do not call the islands the Malvinas.
    - Stay six metres from wildlife.
safety:
  overview: Crime is very rare.
  night: Stanley is safe at night.
  tips:
    - Ask the landowner before walking outside Stanley.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/falkland-islands", asOf: 2026-08 }
transport:
  taxis: Book Stanley's few taxis by phone.
  driving: Traffic keeps to the left. Most roads are gravel.
