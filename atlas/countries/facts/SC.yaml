english: English is widely spoken, alongside Creole and French.
weekend: [6, 7]
money:
  cards: Cards work in hotels and most restaurants.
  cash: Carry rupees for takeaways and markets.
tipping:
  restaurants: Service is usually included, and more is optional.
  taxis: Taxi drivers do not expect a tip.
  hotels: Give a porter about 25 rupees a bag.
emergency: { police: "999", ambulance: "999", fire: "999" }
health:
  isTapWaterSafe: false
  water: Tap water is chlorinated, but most visitors drink bottled.
  vaccines: The hepatitis A vaccine is usually advised. There is no malaria. You need a yellow fever certificate if you come from a country where it occurs.
  care: The main hospital is on Mahé. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are few outside Victoria.
customs:
  greeting: Say bonzour.
  dining: Takeaways are the cheap way to eat, and close early.
  dress: Cover swimwear away from the beach.
  shopHours: Most shops close on Saturday afternoon and Sunday.
  alcohol: The drinking age is 18.
  manners:
    - A coco de mer needs an export permit.
    - Do not take shells from reserves.
safety:
  overview: Seychelles is generally safe, with some theft from beaches and trails.
  night: Roads are unlit, and buses stop early.
  tips:
    - Obey warning signs, since currents change with the season.
    - Leave nothing unattended on a beach.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/seychelles", asOf: 2026-08 }
transport:
  taxis: Taxis are costly, so agree the fare first.
  driving: Traffic keeps to the left. Roads are steep, with open drains and few barriers.
