name: Pokhara
depth: short
country: NP
region: asia
timeZone: Asia/Kathmandu
at: [28.2120, 83.9585]
categories: [adventure]
rhythm: nature
tagline: A warm lake below the Annapurnas
expect: "Banana trees grow here within thirty kilometres of 7,000-metre peaks. Lakeside is a relaxed strip of cafés and trekking agents. The mountains usually cloud over by late morning, haze can hide them for days in spring, and the monsoon is the wettest in Nepal."
highlights: [Sunrise from Sarangkot, Rowing on Phewa Lake, The climb to the Peace Pagoda]
bestMonths: [3, 10, 11, 12]
nights: [2, 4]
climate:
  highC: [20, 23, 27, 30, 30, 31, 30, 30, 30, 28, 24, 21]
  lowC: [7, 10, 13, 16, 19, 21, 22, 22, 21, 17, 12, 8]
  rainDays: [2, 3, 5, 9, 17, 21, 27, 26, 20, 7, 1, 1]
transport: { mode: taxi, kmh: 20, accessMinutes: 7, advice: "Lakeside is walkable. For the viewpoints, agree a return taxi fare that includes waiting.", links: [[Lakeside, Sarangkot, taxi, 35], [Lakeside, Southern ridge, taxi, 35], [Sarangkot, Southern ridge, taxi, 60]] }
areas:
  - { name: Lakeside, aka: [Baidam], at: [28.2120, 83.9585], stay: true, about: "The visitors' quarter on Phewa's east shore." }
  - { name: Town, at: [28.2150, 83.9850], about: "Bazaars and suburbs along the Seti gorge." }
  - { name: Sarangkot, at: [28.2440, 83.9480], about: "A ridge village north of the lake." }
  - { name: Southern ridge, at: [28.2000, 83.9400], about: "Forest and shrines across the water." }
  - { name: Begnas, at: [28.1680, 84.0920], about: "Farmland round a second lake to the east." }
hubs:
  - { name: Pokhara International Airport, is: airport, code: PHH, at: [28.1870, 84.0140], by: taxi, minutes: 25, how: "Flights from Kathmandu are short but often held by weather." }
  - { name: Tourist Bus Park, is: coach, at: [28.1985, 83.9735], by: taxi, minutes: 10, how: "Coaches from Kathmandu take seven hours or more." }
dishes:
  - { name: a Thakali set, for: meal, about: "Rice or buckwheat with black lentils, ghee and several pickles." }
  - { name: sel roti, for: snack, diets: [vegetarian], about: "A crisp, sweet ring of fried rice batter." }
  - { name: thukpa, for: meal, about: "Tibetan noodle soup for a cool evening." }
sights:
  - { name: Phewa Lake boat trip, is: boat, area: Lakeside, at: [28.2078, 83.9565], fame: 5, minutes: 80, tags: [nature, views], setting: outdoor, price: 1, hours: "07:00-17:30", kids: great,
      why: "Painted boats to an island temple", about: "Boatmen paddle from the main ghat to Tal Barahi and the wooded shore." }
  - { name: Sarangkot viewpoint, aka: [Sarangkot], is: viewpoint, area: Sarangkot, at: [28.2440, 83.9480], fame: 5, minutes: 80, tags: [views], setting: outdoor, price: 1, daylight: true, hours: "05:00-18:00", best: morning, effort: moderate,
      why: "First light on the Fishtail", about: "The view runs from Dhaulagiri along the whole Annapurna wall." }
  - { name: World Peace Pagoda, aka: [Shanti Stupa], is: temple, area: Southern ridge, at: [28.2011, 83.9448], fame: 5, minutes: 70, tags: [views, religion], setting: outdoor, price: 0, hours: "07:00-17:30", effort: moderate,
      why: "Lake, town and snow in one frame", about: "Japanese monks built the white stupa, fifteen minutes of steps above the car park." }
  - { name: International Mountain Museum, is: museum, area: Town, at: [28.1905, 83.9813], fame: 4, minutes: 90, tags: [history, adventure], setting: indoor, price: 1, hours: "09:00-17:00", kids: great,
      why: "The kit of the first Himalayan climbs", about: "A hangar-like hall covers the peaks, their peoples and the yeti." }
  - { name: Davis Falls, aka: [Devi's Fall, Patale Chhango], is: nature, area: Town, at: [28.1900, 83.9592], fame: 3, minutes: 25, tags: [nature], setting: outdoor, price: 1, hours: "07:00-18:00",
      why: "A stream that drops into the ground", about: "It thunders after the monsoon and dwindles by spring." }
  - { name: Gupteshwor Cave, is: nature, area: Town, at: [28.1893, 83.9578], fame: 3, minutes: 45, tags: [nature, religion], setting: indoor, price: 1, hours: "07:00-18:00", effort: moderate, kids: great,
      why: "The waterfall seen from underneath", about: "Wet stairs pass a Shiva shrine; the lower chamber closes in the rains." }
  - { name: Pumdikot Shiva statue, is: viewpoint, area: Southern ridge, at: [28.1990, 83.9290], fame: 3, minutes: 50, tags: [views, religion], setting: outdoor, price: 1, daylight: true, hours: "06:00-18:30", best: sunset,
      why: "A blue giant on the skyline", about: "The seated figure occupies a hilltop higher than the pagoda's." }
  - { name: Bindhyabasini Temple, is: temple, area: Town, at: [28.2378, 83.9842], fame: 3, minutes: 30, tags: [religion], setting: outdoor, price: 0, hours: "06:00-18:00",
      why: "Where Pokhara gets married", about: "The town's guardian goddess has a small white shrine on a knoll." }
  - { name: Old Bazaar, is: market, area: Town, at: [28.2340, 83.9845], fame: 2, minutes: 40, tags: [local-life, architecture], setting: outdoor, price: 0, hours: "08:00-18:00", best: morning,
      why: "Brick shops from the mule-train days", about: "Newar merchants built this street before any road reached the valley." }
  - { name: Gurkha Memorial Museum, is: museum, area: Town, at: [28.2465, 83.9885], fame: 2, minutes: 55, tags: [history], setting: indoor, price: 1, hours: "08:30-16:30",
      why: "The stories behind the Victoria Crosses", about: "It stands by the British camp where recruits are still chosen." }
  - { name: Begnas Lake, is: nature, area: Begnas, at: [28.1680, 84.0920], fame: 3, minutes: 120, tags: [nature], setting: outdoor, price: 0, hours: "07:00-18:00",
      why: "Still water and fried fish", about: "Rowing boats are hired from the end of the dam." }
  - { name: Lakeside promenade, is: quarter, area: Lakeside, at: [28.2160, 83.9575], fame: 4, minutes: 60, tags: [nightlife, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Lanterns and guitars along the shore", about: "A footpath runs north past garden bars and corn sellers." }
eateries:
  - { name: Moondance, area: Lakeside, at: [28.2090, 83.9578], cuisine: [international], price: 2, serves: [lunch, dinner], hours: "09:00-22:00",
      why: "Wild boar and lemon meringue pie" }
  - { name: Caffe Concerto, area: Lakeside, at: [28.2075, 83.9615], cuisine: [italian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "08:00-22:00", kids: great,
      why: "Pizza and gelato by an open fire" }
  - { name: OR2K Pokhara, area: Lakeside, at: [28.2140, 83.9578], cuisine: [middle-eastern], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan], hours: "08:00-22:00",
      why: "Falafel platters facing the lake" }
  - { name: Busy Bee Cafe, area: Lakeside, at: [28.2118, 83.9570], cuisine: [pub], price: 2, serves: [dinner, drinks], hours: "12:00-23:30", kids: dull,
      why: "Bar food and a nightly rock band" }
