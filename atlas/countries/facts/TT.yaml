english: English is spoken everywhere.
weekend: [6, 7]
money:
  cards: Cards work in most businesses.
  cash: Carry Trinidad dollars for street food and shared taxis.
tipping:
  restaurants: Restaurants often add 10 to 15% for service. Leave that much if they do not.
  taxis: Taxi drivers do not expect a tip.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "999", ambulance: "811", fire: "990" }
health:
  isTapWaterSafe: false
  water: Tap water is treated, but many people filter it or drink bottled.
  vaccines: The yellow fever vaccine is advised for Trinidad's forests. Dengue occurs, so use insect repellent by day.
  care: Private hospitals in Trinidad are adequate. Expect to pay first and claim on your insurance.
  pharmacies: Pharmacies are plentiful in towns.
customs:
  greeting: Say good morning on entering a shop or taxi.
  dining: Doubles are a breakfast eaten by hand. Ask for slight pepper.
  dress: Cover swimwear in town. Camouflage clothing is illegal.
  shopHours: Most shops shut on Sundays and for Carnival.
  alcohol: The drinking age is 18.
  manners:
    - Sex between men is illegal.
    - Swearing in public is an offence.
safety:
  overview: Trinidad has serious gang crime, while Tobago is calmer.
  night: Do not walk in downtown Port of Spain or across the Savannah after dark.
  tips:
    - Avoid Laventille, Beetham and Sea Lots.
    - Check whether a state of emergency is in force.
advisory:
  score: 2
  reason: The main concern is violent crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/trinidad-and-tobago", asOf: 2026-08 }
transport:
  taxis: Licensed taxis have plates that start with H. Book through your hotel.
  driving: Traffic keeps to the left. Keep doors locked.
