english: English is official and widely spoken.
weekend: [6, 7]
money:
  cards: Cards work in larger hotels, often with a fee.
  cash: Carry shillings. US dollar notes must be recent and unmarked.
tipping:
  restaurants: Leave 5 to 10% in restaurants.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a hotel porter a dollar a bag. Gorilla trackers and porters expect more.
emergency: { police: "999", ambulance: "999", fire: "999", note: 112 also works. }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: You need a yellow fever certificate to enter. Malaria occurs across the country, so take tablets. Check for Ebola notices.
  care: Private hospitals in Kampala are adequate. Take insurance that covers a medical flight out.
  pharmacies: Use a licensed city pharmacy. Bring all the medicine that you will need.
customs:
  greeting: Shake hands and ask how someone is.
  dining: Meals are cooked to order, so allow time.
  dress: Dress modestly. Camouflage clothing is illegal.
  shopHours: Shops open daily, with shorter Sunday hours.
  alcohol: The drinking age is 18. Avoid home-distilled waragi.
  manners:
    - Same-sex relations can bring life in prison or worse, and even voicing support is a crime.
    - Do not photograph soldiers, police, airports or government buildings.
safety:
  overview: The main parks are guarded, but areas near the Congolese and South Sudanese borders are risky.
  night: Do not walk in Kampala after dark.
  tips:
    - Stay away from political rallies.
    - Do not swim in lakes, which carry bilharzia.
advisory:
  score: 3
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/uganda", asOf: 2026-08 }
transport:
  taxis: Book a car by app or through your hotel. Motorbike taxis crash often.
  driving: Traffic keeps to the left. Do not drive between towns after dark.
