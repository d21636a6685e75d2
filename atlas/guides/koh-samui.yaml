name: Koh Samui
aka: [Ko Samui, Samui, Chaweng]
depth: short
country: TH
region: asia
timeZone: Asia/Bangkok
at: [9.5320, 100.0620]
categories: [beach]
rhythm: beach
tagline: Coconut hills and easy beaches
expect: >-
  Samui is a developed island with one busy ring road, a jungle interior and a beach for each mood, from loud Chaweng to sleepy Maenam.
  Its wettest months are October to December, unlike the rest of Thailand. Taxis are dear, scooter crashes common, and box jellyfish a risk in the second half of the year.
highlights: [Dinner on the sand in Bophut, The islands of Ang Thong, A golden Buddha on an islet]
bestMonths: [1, 2, 3, 4, 6, 7, 8]
nights: [4, 7]
climate:
  highC: [29, 30, 31, 32, 33, 32, 32, 32, 32, 31, 30, 29]
  lowC: [24, 25, 26, 26, 26, 26, 25, 25, 25, 24, 24, 24]
  rainDays: [8, 4, 5, 6, 11, 11, 11, 12, 12, 17, 17, 13]
transport: { mode: taxi, kmh: 30, accessMinutes: 10, advice: "Shared pick-ups circle the ring road by day. Taxis ignore their meters, so agree the fare or use Grab, or hire a car." }
areas:
  - { name: Chaweng, at: [9.5320, 100.0620], stay: true, about: "The longest beach and most of the night life." }
  - { name: Bophut, at: [9.5590, 100.0300], stay: true, about: "The calmer north coast and its old shophouses." }
  - { name: Lamai, at: [9.4680, 100.0480], stay: true, about: "Boulders and coves in the south-east." }
  - { name: West Coast, aka: [Nathon], at: [9.5000, 99.9400], about: "Ferry piers, coconut groves and sunsets." }
hubs:
  - { name: Samui Airport, is: airport, code: USM, at: [9.5550, 100.0630], by: taxi, minutes: 15, how: "Desks in arrivals sell taxi and shared minibus rides." }
  - { name: Nathon Pier, is: port, at: [9.5365, 99.9340], by: taxi, minutes: 45, how: "Pick-ups and minibuses meet the mainland ferries." }
dishes:
  - { name: gaeng som, for: meal, about: "A fierce, sour turmeric curry of fish." }
  - { name: massaman curry, for: meal, about: "Mild and rich with coconut, potato and peanuts." }
  - { name: coconut ice cream, for: snack, diets: [vegetarian], about: "Served in the shell with its scraped flesh." }
sights:
  - { name: Chaweng Beach, is: beach, area: Chaweng, at: [9.5300, 100.0640], fame: 5, minutes: 180, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "The island's softest, busiest sand", about: "A reef keeps the north end shallow." }
  - { name: Big Buddha, aka: [Wat Phra Yai], is: temple, area: Bophut, at: [9.5708, 100.0600], fame: 5, minutes: 40, tags: [religion, views], setting: outdoor, price: 0, hours: "07:00-18:00", best: morning,
      why: "Twelve golden metres above the sea", about: "The steps are climbed barefoot and are hot by noon." }
  - { name: Ang Thong boat trip, is: boat, area: West Coast, at: [9.5365, 99.9340], fame: 5, minutes: 480, tags: [nature, adventure, views], setting: outdoor, price: 3, hours: "08:30-16:30; Nov-Dec 23 off", book: required, effort: moderate,
      why: "Forty-two islands and a hidden lagoon", about: "Day boats stop for kayaking and a very steep climb to a viewpoint." }
  - { name: Fisherman's Village, is: quarter, area: Bophut, at: [9.5590, 100.0290], fame: 4, minutes: 90, tags: [shopping, food, nightlife], setting: outdoor, price: 0, hours: "11:00-23:00", best: evening,
      why: "Night stalls and fire dancers", about: "Chinese traders' wooden houses line one lane behind the beach." }
  - { name: Wat Plai Laem, is: temple, area: Bophut, at: [9.5715, 100.0670], fame: 4, minutes: 40, tags: [religion, art], setting: outdoor, price: 0, hours: "07:00-18:00", kids: great,
      why: "An eighteen-armed goddess on a lake", about: "Bright modern shrines stand above water boiling with catfish." }
  - { name: Silver Beach, aka: [Crystal Bay], is: beach, area: Lamai, at: [9.4800, 100.0665], fame: 4, minutes: 140, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
      why: "A small cove framed by granite", about: "Go at high tide, when the water covers the stones." }
  - { name: Na Muang Waterfall, is: nature, area: Lamai, at: [9.4660, 99.9840], fame: 4, minutes: 60, tags: [nature], setting: outdoor, price: 0, hours: "08:00-17:00",
      why: "A pool beneath purple rock", about: "The lower fall is by the car park; people have died climbing the upper one." }
  - { name: Hin Ta and Hin Yai, is: nature, area: Lamai, at: [9.4520, 100.0397], fame: 3, minutes: 30, tags: [nature, views], setting: outdoor, price: 1, hours: "07:00-18:30",
      why: "Two famously rude rocks", about: "Grandfather and Grandmother lie beyond a lane of coconut-toffee stalls." }
  - { name: Samui Elephant Sanctuary, is: zoo, area: Bophut, at: [9.5380, 100.0290], fame: 4, minutes: 170, tags: [animals], setting: outdoor, price: 4, hours: "Mo-Sa 09:00-12:00,14:00-17:00", kids: great, book: required,
      why: "Retired elephants, with no riding", about: "Visitors feed and follow animals rescued from logging and shows." }
  - { name: Lamai Beach, is: beach, area: Lamai, at: [9.4650, 100.0480], fame: 3, minutes: 150, tags: [beach, wellness], setting: outdoor, price: 0, hours: "24/7",
      why: "Deeper water and massage huts", about: "Coarser and less crowded than its neighbour." }
  - { name: Wat Khunaram, is: temple, area: Lamai, at: [9.4495, 100.0010], fame: 2, minutes: 20, tags: [religion], setting: mixed, price: 0, hours: "08:00-17:00", kids: dull,
      why: "A mummified monk in sunglasses", about: "He has sat in a glass case since 1973, at his own request." }
  - { name: Lipa Noi Beach, is: beach, area: West Coast, at: [9.4900, 99.9330], fame: 3, minutes: 90, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "Wade far out towards the sunset", about: "A quiet, nearly level shore facing the mainland." }
eateries:
  - { name: Sabienglae Lamai, area: Lamai, at: [9.4545, 100.0390], cuisine: [thai, seafood], price: 2, serves: [lunch, dinner], hours: "11:00-22:00", why: "Southern seafood where islanders go" }
  - { name: Krua Bophut, area: Bophut, at: [9.5595, 100.0255], cuisine: [thai], price: 3, serves: [dinner], diets: [vegetarian], hours: "16:00-22:30", why: "Curries in a teak house on the beach" }
  - { name: Coco Tam's, area: Bophut, at: [9.5593, 100.0268], cuisine: [pizza], price: 3, serves: [dinner, drinks], diets: [vegetarian], hours: "13:00-24:00", why: "Beanbags, swings and a fire show" }
  - { name: Mit Samui, area: Chaweng, at: [9.5240, 100.0530], cuisine: [thai, seafood], price: 2, serves: [lunch, dinner], hours: "11:30-23:00", why: "A clattering hall with live tanks" }
