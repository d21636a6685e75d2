name: Udaipur
aka: [City of Lakes]
depth: short
country: IN
region: asia
timeZone: Asia/Kolkata
at: [24.5797, 73.6830]
categories: [city]
tagline: White palaces round a lake
expect: "The old capital of Mewar is the gentlest of Rajasthan's cities, with a rooftop table on nearly every house by Lake Pichola. Its lanes are steep and choked with scooters. Winter weddings fill the hotels, and the lakes shrink after a poor monsoon."
highlights: [A boat across Lake Pichola, Glass peacocks in the City Palace, Folk dance at Bagore ki Haveli]
bestMonths: [1, 2, 3, 10, 11, 12]
nights: [2, 3]
climate:
  highC: [24, 28, 33, 38, 40, 38, 32, 30, 32, 33, 30, 26]
  lowC: [7, 10, 15, 21, 26, 26, 24, 23, 22, 17, 12, 8]
  rainDays: [0, 0, 0, 1, 1, 5, 9, 10, 5, 1, 1, 0]
transport: { mode: taxi, kmh: 17, accessMinutes: 7, advice: "Walk the old town, where cars get stuck, and use auto-rickshaws beyond it. Footbridges cross to Hanuman Ghat.", links: [[Old town, Sajjangarh, taxi, 35]] }
areas:
  - { name: Old town, aka: [Lal Ghat], at: [24.5790, 73.6835], stay: true, about: "Havelis and bathing steps on Lake Pichola." }
  - { name: Fateh Sagar, at: [24.6030, 73.6750], about: "The northern lake and its gardens." }
  - { name: Sajjangarh, at: [24.5935, 73.6395], about: "A forested hill to the west." }
hubs:
  - { name: Maharana Pratap Airport, is: airport, code: UDR, at: [24.6177, 73.8961], by: taxi, minutes: 45, how: "Taxis may hand you over to a rickshaw at the old town's edge." }
  - { name: Udaipur City station, is: station, at: [24.5685, 73.6995], by: taxi, minutes: 15, how: "Take an auto-rickshaw to Jagdish Chowk." }
dishes:
  - { name: gatte ki sabzi, for: meal, diets: [vegetarian], about: "Gram-flour dumplings in a yoghurt gravy." }
  - { name: ker sangri, for: meal, diets: [vegetarian], about: "Desert berries and beans fried with dried mango." }
  - { name: mirchi bada, for: snack, diets: [vegetarian], about: "A fat green chilli wrapped in potato and batter." }
sights:
  - { name: City Palace, is: palace, area: Old town, at: [24.5764, 73.6835], fame: 5, minutes: 150, tags: [history, art, architecture], setting: mixed, price: 1, hours: "09:30-17:30", best: morning, effort: moderate,
      why: "Four centuries of rooms on one ridge", about: "Narrow stairs link mirrored chambers, roof gardens and galleries of court painting." }
  - { name: Lake Pichola boat ride, is: boat, area: Old town, at: [24.5725, 73.6830], fame: 5, minutes: 80, tags: [views], setting: outdoor, price: 2, hours: "10:00-18:00", best: sunset, kids: great,
      why: "Past the Lake Palace to Jag Mandir", about: "Boats from the palace jetty land at an island guarded by stone elephants." }
  - { name: Jagdish Temple, is: temple, area: Old town, at: [24.5797, 73.6838], fame: 4, minutes: 30, tags: [religion, architecture], setting: mixed, price: 0, hours: "06:00-13:00,16:30-21:00", effort: moderate,
      why: "Bands of carved elephants and dancers", about: "Hymns have been sung to Vishnu at the top of these steps since 1651." }
  - { name: Bagore ki Haveli, is: museum, area: Old town, at: [24.5798, 73.6822], fame: 3, minutes: 50, tags: [history], setting: indoor, price: 1, hours: "10:00-17:30",
      why: "Puppets and turbans in a minister's house", about: "The waterfront mansion runs to more than a hundred rooms." }
  - { name: Dharohar folk dance show, is: show, area: Old town, at: [24.5799, 73.6823], fame: 4, minutes: 75, tags: [music], setting: outdoor, price: 1, hours: "18:45-20:00", kids: great, book: advised,
      why: "A dancer under a tower of pots", about: "Performers take over a courtyard of Bagore ki Haveli at seven each night." }
  - { name: Monsoon Palace, aka: [Sajjangarh], is: viewpoint, area: Sajjangarh, at: [24.5935, 73.6395], fame: 4, minutes: 75, tags: [views, nature], setting: outdoor, price: 1, hours: "09:00-18:00", best: sunset,
      why: "Lakes on one side, hills on the other", about: "Shared jeeps climb through a wildlife reserve to a bare hilltop lodge." }
  - { name: Saheliyon ki Bari, is: garden, area: Fateh Sagar, at: [24.6031, 73.6860], fame: 4, minutes: 45, tags: [nature, history], setting: outdoor, price: 1, hours: "09:00-18:00", kids: great,
      why: "Fountains that run without pumps", about: "Lotus pools and marble kiosks were made for the queen's attendants." }
  - { name: Fateh Sagar promenade, is: viewpoint, area: Fateh Sagar, at: [24.6030, 73.6800], fame: 3, minutes: 50, tags: [local-life, views], setting: outdoor, price: 0, hours: "06:00-22:00", best: evening,
      why: "Cold coffee on the dam after dark", about: "Townspeople stroll the embankment and eat at the stalls by its end." }
  - { name: Ambrai Ghat, is: viewpoint, area: Old town, at: [24.5778, 73.6802], fame: 3, minutes: 30, tags: [views], setting: outdoor, price: 1, hours: "07:00-21:30",
      why: "The palace front mirrored in the lake", about: "These steps sit at the tip of the Hanuman Ghat peninsula." }
  - { name: Karni Mata ropeway, is: ride, area: Old town, at: [24.5680, 73.6870], fame: 3, minutes: 70, tags: [views], setting: outdoor, price: 1, hours: "09:00-20:00", kids: great,
      why: "A cable car to a hilltop shrine", about: "Small cabins rise from beside Dudh Talai pond." }
  - { name: Shilpgram, is: museum, area: Fateh Sagar, at: [24.6110, 73.6590], fame: 2, minutes: 80, tags: [art, shopping], setting: outdoor, price: 1, hours: "11:00-18:00",
      why: "Village huts and working potters", about: "The crafts village is sleepy except during its fair in late December." }
  - { name: Hathi Pol bazaar, is: market, area: Old town, at: [24.5868, 73.6870], fame: 2, minutes: 50, tags: [shopping], setting: outdoor, price: 0, hours: "Mo-Sa 10:30-20:00", best: morning,
      why: "Tie-dye and slippers at town prices", about: "Shops cluster round the old Elephant Gate." }
eateries:
  - { name: Ambrai, area: Old town, at: [24.5783, 73.6803], cuisine: [north-indian], price: 3, serves: [lunch, dinner], hours: "12:30-15:00,18:30-22:30", book: advised,
      why: "Tables at the water's edge" }
  - { name: Natraj Dining Hall, area: Old town, at: [24.5725, 73.6995], cuisine: [rajasthani], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-15:30,18:30-22:00",
      why: "Bottomless thalis near the station" }
  - { name: Jagat Niwas Palace restaurant, area: Old town, at: [24.5785, 73.6828], cuisine: [rajasthani], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-15:00,19:00-22:00",
      why: "Cushioned window seats at Lal Ghat" }
  - { name: Jheel's Ginger Coffee Bar, area: Old town, at: [24.5806, 73.6820], cuisine: [cafe], price: 1, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "08:00-21:00",
      why: "Coffee and cake by Gangaur Ghat" }
