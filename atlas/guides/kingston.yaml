name: Kingston
aka: [Kingston Jamaica]
depth: short
country: JM
region: latin-america
timeZone: America/Jamaica
at: [18.0060, -76.7870]
categories: [city]
tagline: Reggae's home under the Blue Mountains
expect: >-
  Jamaica's capital spreads between a huge harbour and coffee-growing mountains, and people come for the music more than for scenery.
  Sights are far apart and many shut on Sundays. Governments warn against several western and inner districts, so stay uptown and go door to door by taxi.
highlights: [Bob Marley's house on Hope Road, Sunday dub above the city lights, Fried fish at Port Royal]
bestMonths: [1, 2, 3, 4, 12]
nights: [2, 3]
climate:
  highC: [30, 30, 31, 31, 32, 32, 33, 33, 32, 32, 31, 31]
  lowC: [23, 23, 23, 24, 25, 26, 26, 26, 26, 25, 24, 23]
  rainDays: [3, 3, 3, 4, 5, 5, 4, 6, 8, 9, 6, 4]
closingDays: Jan 1,Dec 25,Dec 26 off
transport:
  mode: taxi
  kmh: 20
  accessMinutes: 10
  advice: "Have your hotel call a licensed taxi with red plates, and carry Jamaican dollars. Traffic crawls before nine and after four."
  links: [[Port Royal, Downtown, taxi, 40], [Port Royal, New Kingston, taxi, 50], [Port Royal, Hope, taxi, 55]]
areas:
  - { name: New Kingston, at: [18.0110, -76.7860], stay: true, about: "Uptown hotels and offices around Hope Road." }
  - { name: Downtown, at: [17.9720, -76.7940], about: "The old grid by the harbour." }
  - { name: Hope, at: [18.0260, -76.7490], about: "Gardens and campuses at the foot of the hills." }
  - { name: Port Royal, at: [17.9370, -76.8410], about: "A fishing village on what remains of the pirate city." }
hubs:
  - { name: Norman Manley Airport, is: airport, code: KIN, at: [17.9380, -76.7790], by: taxi, minutes: 35, how: "Use the authorised taxi desk in arrivals." }
dishes:
  - { name: ackee and saltfish, for: meal, about: "A soft, buttery fruit fried with salt cod for breakfast." }
  - { name: a patty, for: snack, about: "Spiced beef in yellow pastry, often tucked into coco bread." }
  - { name: ital stew, for: meal, diets: [vegetarian, vegan], about: "Rastafari cooking of beans, pumpkin and coconut milk." }
sights:
  - { name: Bob Marley Museum, is: museum, area: New Kingston, at: [18.0196, -76.7797], fame: 5, minutes: 90, tags: [music, history], setting: indoor, price: 3, hours: "Tu-Sa 09:30-16:00", book: advised,
      why: "His bedroom, studio and bullet holes", about: "Singing guides lead you round the house where he lived from 1975." }
  - { name: Devon House, is: museum, area: New Kingston, at: [18.0150, -76.7900], fame: 5, minutes: 75, tags: [history, architecture, food], setting: mixed, price: 2, hours: "Mo-Fr 09:30-16:30",
      why: "A Black millionaire's 1881 mansion", about: "George Stiebel built it with Venezuelan gold; the lawns and shops also open at weekends." }
  - { name: National Gallery of Jamaica, is: gallery, area: Downtown, at: [17.9648, -76.7945], fame: 4, minutes: 80, tags: [art], setting: indoor, price: 1, hours: "Tu-Sa 10:00-15:00",
      why: "Carvings by Edna Manley and Kapo", about: "The collection begins with the Taíno and is strong on self-taught artists." }
  - { name: Trench Town Culture Yard, is: museum, area: Downtown, at: [17.9838, -76.8030], fame: 4, minutes: 60, tags: [music, history], setting: mixed, price: 2, hours: "09:00-17:00",
      why: "The government yard of the song", about: "Residents show the rooms where the Wailers learnt to play.", tip: "Ask locally whether the district is calm, and have your taxi wait." }
  - { name: Fort Charles, is: castle, area: Port Royal, at: [17.9353, -76.8420], fame: 4, minutes: 70, tags: [history], setting: outdoor, price: 2, hours: "09:00-16:30", kids: great,
      why: "Nelson's post and a tilted house", about: "The brick fort outlasted the earthquake that sank most of the town in 1692." }
  - { name: Emancipation Park, is: park, area: New Kingston, at: [18.0028, -76.7898], fame: 3, minutes: 35, tags: [art, local-life], setting: outdoor, price: 0, hours: "Tu-Su 06:00-21:00", best: sunset,
      why: "Two bronze giants looking skyward", about: "Office workers lap the track past Laura Facey's Redemption Song." }
  - { name: Hope Botanical Gardens, is: garden, area: Hope, at: [18.0220, -76.7500], fame: 3, minutes: 70, tags: [nature], setting: outdoor, price: 0, hours: "07:00-17:30",
      why: "Wild parrots over the palm avenue", about: "A former sugar estate is now the city's favourite picnic ground." }
  - { name: Hope Zoo, is: zoo, area: Hope, at: [18.0230, -76.7455], fame: 2, minutes: 80, tags: [animals], setting: outdoor, price: 2, hours: "10:00-16:30", kids: great,
      why: "Nursery of the Jamaican iguana", about: "Keepers raise hatchlings of a lizard thought extinct until 1990." }
  - { name: Kingston Dub Club, is: nightlife, area: Hope, at: [18.0345, -76.7420], fame: 4, minutes: 150, tags: [music, nightlife, views], setting: outdoor, price: 1, hours: "Su 20:00-01:00", best: evening, kids: no,
      why: "Roots records on Skyline Drive", about: "A hillside home opens its deck and sound system once a week." }
  - { name: Tuff Gong Studios, is: activity, area: Downtown, at: [17.9945, -76.8210], fame: 3, minutes: 60, tags: [music], setting: indoor, price: 2, hours: "Tu-Fr 10:00-15:30", book: advised,
      why: "The Marley family's working studio", about: "Visits take in the mixing desk and the record presses when no session is on." }
  - { name: Water Lane murals, is: quarter, area: Downtown, at: [17.9663, -76.7910], fame: 3, minutes: 35, tags: [art], setting: outdoor, price: 0, hours: "09:00-17:00", best: morning, everyDay: true,
      why: "Warehouse walls painted end to end", about: "Local artists have covered several blocks with musicians and market women." }
  - { name: National Heroes Park, is: landmark, area: Downtown, at: [17.9825, -76.7885], fame: 2, minutes: 35, tags: [history], setting: outdoor, price: 0, hours: "09:00-16:00",
      why: "The grave of Marcus Garvey", about: "Sentries guard the monuments on what was once the racecourse." }
eateries:
  - { name: Gloria's, area: Port Royal, at: [17.9378, -76.8415], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "11:00-21:00", why: "Steamed snapper and bammy, slowly" }
  - { name: Devon House I-Scream, area: New Kingston, at: [18.0155, -76.7897], cuisine: [ice-cream], price: 1, serves: [snack], diets: [vegetarian], hours: "11:00-21:30", kids: great, why: "Stout or soursop in a cone" }
  - { name: Sweetwood Jerk Joint, area: New Kingston, at: [18.0033, -76.7883], cuisine: [jamaican], price: 1, serves: [lunch, dinner], hours: "11:30-21:00", why: "Smoked pork and lamb by the park" }
  - { name: Tracks & Records, area: New Kingston, at: [18.0215, -76.7975], cuisine: [jamaican], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", why: "Usain Bolt's sports bar and grill" }
