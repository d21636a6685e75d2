language: french
english: Little English is spoken, and Shimaore is the everyday language.
weekend: [6, 7]
money:
  cards: Cards work in larger businesses.
  cash: Carry euros for taxis and markets.
tipping:
  restaurants: Service is included in restaurants, and a little more is optional.
  taxis: Taxi drivers do not expect a tip.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "17", ambulance: "15", fire: "18", note: 112 also works. }
health:
  isTapWaterSafe: false
  water: Water cuts are frequent, so keep bottled water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue and some malaria occur.
  care: The one hospital is overstretched. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies show a green cross.
customs:
  greeting: Greet people before asking anything.
  dining: Roadside grills are the cheap meal.
  dress: Cover shoulders and knees.
  shopHours: Many shops pause for Friday prayers.
  alcohol: Hotels serve alcohol, but most islanders do not drink.
  manners:
    - Keep lights off on turtle beaches.
safety:
  overview: Robbery and roadblocks are common.
  night: Do not walk or drive after dark.
  tips:
    - Visit beaches and trails only in a group.
advisory:
  score: 2
  reason: The main concerns are crime and unrest.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/mayotte", asOf: 2026-08 }
transport:
  taxis: Shared taxis have fixed fares.
  driving: Traffic keeps to the right. Jams around Mamoudzou are long.
