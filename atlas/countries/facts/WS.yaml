english: English is widely spoken.
weekend: [6, 7]
money:
  cards: Cards work in Apia and at resorts.
  cash: Carry tala, since villages charge small fees for beaches and waterfalls.
tipping:
  restaurants: Tipping is not expected.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "995", ambulance: "996", fire: "994", note: 911 also works. }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Check your measles cover. Dengue occurs, so use insect repellent by day.
  care: The main hospital is in Apia. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are mostly in Apia.
customs:
  greeting: Say talofa.
  dining: Sit down before eating or speaking in a house, and wait for grace.
  dress: Cover knees and shoulders in villages.
  shopHours: Nearly everything shuts on Sundays.
  alcohol: Alcohol is sold in shops and hotels, with limits on Sundays.
  manners:
    - Do not walk through a village during evening prayers.
    - Sex between men is illegal.
safety:
  overview: Samoa is generally safe, with some petty theft.
  night: Take a taxi at night, when dogs roam.
  tips:
    - Currents are strong in reef passages.
    - Cyclone season runs from November to April.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/samoa", asOf: 2026-08 }
transport:
  taxis: Taxis have no meters. Agree the fare before you get in.
  driving: Traffic keeps to the left. You need a temporary local licence.
