english: English is widely spoken.
weekend: [6, 7]
money:
  cards: Larger businesses take cards.
  cash: Carry US dollars for buses and the Manuʻa islands.
tipping:
  restaurants: Tipping is not the custom in restaurants.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: The hepatitis A vaccine is usually advised. Dengue occurs, so use insect repellent by day.
  care: There is one hospital. Take insurance that covers a medical flight out.
  pharmacies: Supplies are limited. Bring all the medicine that you will need.
customs:
  greeting: Say talofa.
  dining: Do not eat while walking through a village.
  dress: Cover shoulders and knees, even to swim.
  shopHours: Most shops shut on Sundays.
  alcohol: The drinking age is 21.
  manners:
    - Stop and keep quiet during evening prayers.
safety:
  overview: Crime is low.
  night: Stray dogs are aggressive at night.
  tips:
    - The territory has its own entry rules, separate from those of the US.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/american-samoa", asOf: 2026-08 }
transport:
  taxis: Agree the fare before you get in.
  driving: Traffic keeps to the right. Speed limits are low.
