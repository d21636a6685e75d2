name: Krabi
aka: [Ao Nang, Krabi Town, Railay]
depth: full
country: TH
region: asia
timeZone: Asia/Bangkok
at: [8.0320, 98.8230]
categories: [beach, adventure]
rhythm: beach
tagline: Limestone towers and longtail boats
expect: >-
  Krabi's cliffs rise straight out of beaches, mangroves and palm plantations, and most days start with wading out to a longtail boat.
  Ao Nang is the convenient, rather plain resort; Railay has the scenery and no road; Krabi Town has the markets.
  Climbing and kayaking here suit complete beginners.
  From May to October boats are sometimes cancelled, and the best-known islands are crowded by late morning all year.
highlights: [Swimming under the stalactites at Phra Nang, A first rock climb at Railay, Paddling the canyons of Ao Thalane, "The 1,260 steps of the Tiger Cave Temple"]
bestMonths: [11, 12, 1, 2, 3, 4]
nights: [4, 7]
climate:
  highC: [32, 33, 34, 34, 32, 32, 31, 31, 31, 31, 31, 31]
  lowC: [22, 22, 23, 24, 24, 24, 24, 24, 23, 23, 23, 22]
  rainDays: [4, 3, 7, 11, 17, 17, 18, 18, 20, 21, 15, 8]
transport:
  mode: taxi
  kmh: 34
  accessMinutes: 8
  advice: >-
    Shared longtails leave Ao Nang for Railay when eight people have tickets, and cost more after dark.
    White songthaews run to Krabi Town by day. For anywhere inland book a Grab car or a driver, and have them wait.
  links: [[Railay, Ao Nang, ferry, 35], [Railay, Krabi Town, ferry, 60], [Railay, Klong Muang, ferry, 65], [Railay, Khao Thong, ferry, 75], [Railay, Khao Phanom, ferry, 85], [Railay, Ao Nam Mao, ferry, 30]]
areas:
  - { name: Ao Nang, aka: [Noppharat Thara], at: [8.0340, 98.8200], stay: true, about: "The main strip of hotels, tour desks and boat ticket booths." }
  - { name: Railay, aka: [Rai Leh, Tonsai], at: [8.0100, 98.8400], stay: true, about: "A peninsula walled off by cliffs and reached only by sea." }
  - { name: Ao Nam Mao, aka: [Sai Thai], at: [8.0400, 98.8750], about: "A shallow bay and plantation villages on the road to town." }
  - { name: Krabi Town, at: [8.0630, 98.9170], stay: true, about: "A riverside provincial capital with cheap rooms and no beach." }
  - { name: Klong Muang, aka: [Tubkaek], at: [8.0700, 98.7500], stay: true, about: "Quiet upmarket resorts facing the Hong islands." }
  - { name: Khao Thong, aka: [Ao Thalane, Nong Thale], at: [8.1300, 98.7700], about: "Karst, creeks and mangrove north-west of the resorts." }
  - { name: Khao Phanom, at: [8.1800, 98.9200], about: "Forested hills behind the town." }
hubs:
  - { name: Krabi International Airport, is: airport, code: KBV, at: [8.0990, 98.9830], by: taxi, minutes: 45, how: "Fixed-fare taxis and shared vans for Ao Nang are sold at desks in arrivals." }
  - { name: Klong Jilad Pier, is: port, at: [8.0465, 98.9055], by: taxi, minutes: 30, how: "Phi Phi ferries use this pier on the south-west edge of Krabi Town." }
  - { name: Krabi bus terminal, is: coach, at: [8.1020, 98.9100], by: taxi, minutes: 30, how: "Coaches stop at Talat Kao, 5 km north of town, where songthaews wait." }
dishes:
  - { name: gaeng som, for: meal, about: "A thin, sour and very hot turmeric curry of fish and green papaya." }
  - { name: hoi chak teen, for: snack, about: "Blanched dog conch, pulled out by its foot and dipped in chilli and lime." }
  - { name: khanom jeen, for: meal, about: "Soft rice noodles under fish curry, eaten here with fried chicken." }
  - { name: massaman curry, for: meal, about: "A mild Muslim curry of beef or chicken with potato and peanuts." }
  - { name: banana roti, for: snack, diets: [vegetarian], about: "Stretched dough fried at a cart and striped with condensed milk." }
sights:
  - { name: Phra Nang Beach, aka: [Phra Nang Cave Beach], is: beach, area: Railay, at: [8.0055, 98.8375], fame: 5, minutes: 150, tags: [beach, nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Swim beneath a dripping overhang", about: "Pale sand ends at a cave where fishermen leave wooden phalluses for a sea princess." }
  - { name: Railay West Beach, aka: [Railay Beach], is: beach, area: Railay, at: [8.0118, 98.8372], fame: 5, minutes: 120, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "A crescent shut in by orange cliffs", about: "Longtails land in the middle, and kayaks can be hired to explore the rocks at either end." }
  - { name: Four Islands boat trip, aka: [Ko Poda, Chicken Island, Tup Island], is: boat, area: Ao Nang, at: [8.0292, 98.8240], fame: 5, minutes: 300, tags: [beach, nature], setting: outdoor, price: 3, hours: "08:00-16:30", kids: great,
      why: "Walk a sandbar from isle to isle", about: "A longtail circuit of Poda, Chicken and Tup islands with snorkelling stops.", tip: "Shared tours leave by 9; after that, charter a longtail. The bar shows only near low tide, and the park fee is paid in cash." }
  - { name: Tiger Cave Temple, aka: [Wat Tham Suea, Wat Tham Sua], is: temple, area: Khao Phanom, at: [8.1245, 98.9250], fame: 4, minutes: 140, tags: [religion, views, adventure], setting: outdoor, price: 1, hours: "06:00-17:30", best: morning, effort: hard,
      why: "1,260 steps to a golden Buddha", about: "A forest monastery with a summit shrine that looks over the whole province.", tip: "Some steps are knee-high, and monkeys grab bottles." }
  - { name: Rock climbing at Railay, is: activity, area: Railay, at: [8.0068, 98.8418], fame: 4, minutes: 240, tags: [adventure, sport], setting: outdoor, price: 3, hours: "09:00-13:00,14:00-18:00", effort: hard, book: advised,
      why: "A half-day on world-famous limestone", about: "Schools supply shoes and ropes and start novices on the One-Two-Three wall." }
  - { name: Ao Thalane kayaking, aka: [Tha Lane Bay], is: activity, area: Khao Thong, at: [8.1445, 98.7480], fame: 4, minutes: 150, tags: [adventure, nature, animals], setting: outdoor, price: 2, hours: "08:30-17:00", effort: moderate, kids: great, book: advised,
      why: "Paddle into a mangrove canyon", about: "Guided routes slip between sheer walls past kingfishers and macaques, at times set by the tide." }
  - { name: Ao Nang Beach, is: beach, area: Ao Nang, at: [8.0305, 98.8215], fame: 4, minutes: 90, tags: [beach], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Boats by day, a fine sky at dusk", about: "The resort's own sand is quietest at the south-east end, by the massage huts." }
  - { name: Dragon Crest, aka: [Khao Ngon Nak, Tab Kak Hang Nak], is: hike, area: Klong Muang, at: [8.0965, 98.7490], fame: 4, minutes: 240, tags: [views, nature, adventure], setting: outdoor, price: 1, hours: "08:00-16:00", best: morning, effort: hard, kids: dull,
      why: "A jungle climb to a ledge over the bay", about: "Nearly 4 km of roots and steps each way, gaining about 500 m.", tip: "Rangers turn away late starters. Carry two litres each." }
  - { name: Krabi Town Walking Street, aka: [Krabi weekend night market], is: market, area: Krabi Town, at: [8.0640, 98.9163], fame: 4, minutes: 80, tags: [food, local-life], setting: outdoor, price: 0, hours: "Fr-Su 17:00-22:00", best: evening, kids: great,
      why: "Weekend snacks and a talent stage", about: "Southern curries, skewers and sweets at local prices, behind the Vogue store." }
  - { name: Klong Root, aka: [Khlong Nong Thale], is: activity, area: Khao Thong, at: [8.1030, 98.8000], fame: 3, minutes: 100, tags: [nature, adventure], setting: outdoor, price: 2, hours: "08:30-16:30", kids: great,
      why: "Kayak to a spring-fed swimming hole", about: "An easy paddle across a lake of drowned trees and up a clear forest stream." }
  - { name: Khao Khanab Nam, is: boat, area: Krabi Town, at: [8.0665, 98.9190], fame: 3, minutes: 90, tags: [nature, history], setting: outdoor, price: 2, hours: "08:00-17:00",
      why: "Upriver to the town's twin peaks", about: "Boatmen by the crab sculpture run through mangroves to a cave inside one of the hills." }
  - { name: Wat Kaew Korawaram, is: temple, area: Krabi Town, at: [8.0625, 98.9138], fame: 3, minutes: 35, tags: [religion, art], setting: mixed, price: 0, hours: "08:00-17:00", effort: moderate,
      why: "A white temple up a serpent stair", about: "The town's main monastery has bright murals of the Buddha's life." }
  - { name: Noppharat Thara Beach, is: beach, area: Ao Nang, at: [8.0435, 98.8050], fame: 3, minutes: 120, tags: [beach, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Wade to the islets at low water", about: "Three shallow kilometres under casuarinas, popular for picnics." }
  - { name: Tubkaek Beach, is: beach, area: Klong Muang, at: [8.0880, 98.7465], fame: 3, minutes: 130, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Thirteen islands on the horizon", about: "A narrow, shaded shore with no engine noise." }
  - { name: Railay Viewpoint, is: viewpoint, area: Railay, at: [8.0062, 98.8410], fame: 3, minutes: 50, tags: [views, adventure], setting: outdoor, price: 0, hours: "24/7", effort: hard, kids: "no", daylight: true,
      why: "A rope scramble to see both bays", about: "A short, steep haul up red clay, unsafe when wet; the lagoon beyond needs real climbing." }
  - { name: Diamond Cave, aka: [Tham Phra Nang Nai], is: nature, area: Railay, at: [8.0140, 98.8425], fame: 2, minutes: 25, tags: [nature], setting: indoor, price: 1, hours: "09:00-16:30",
      why: "Glittering flowstone and bats", about: "A lit walkway runs through a tall chamber behind Railay East." }
  - { name: Ao Nang Landmark Night Market, is: market, area: Ao Nang, at: [8.0425, 98.8110], fame: 3, minutes: 70, tags: [food, shopping], setting: outdoor, price: 0, hours: "17:00-22:30", best: evening, kids: great,
      why: "Grills, fruit shakes and fire twirlers", about: "A big nightly food court for visitors across the road from the sea." }
  - { name: Ao Nang Krabi Stadium, is: show, area: Ao Nang, at: [8.0470, 98.8080], fame: 2, minutes: 120, tags: [sport], setting: indoor, price: 3, hours: "Fr 21:00-23:00", best: evening, kids: dull,
      why: "Thai boxing with live pipes and drums", about: "Local and foreign fighters share the card, and loudspeaker vans announce extra nights." }
  - { name: Maharaj Market, is: market, area: Krabi Town, at: [8.0685, 98.9140], fame: 2, minutes: 45, tags: [food, local-life], setting: indoor, price: 0, hours: "05:00-11:00", best: morning,
      why: "Curry pastes by the bucket", about: "A large covered produce market with Muslim and Chinese breakfast stalls." }
  - { name: Andaman Cultural Centre, aka: [Andaman Art Museum, Andaman Beads Museum], is: gallery, area: Krabi Town, at: [8.0730, 98.9090], fame: 1, minutes: 50, tags: [art, history], setting: indoor, price: 1, hours: "Tu-Fr 10:00-16:00",
      why: "Thai painting and ancient glass beads", about: "Municipal galleries that make a quiet refuge from a downpour." }
  - { name: Fossil Shell Beach, aka: [Susan Hoi], is: nature, area: Ao Nam Mao, at: [8.0225, 98.8850], fame: 1, minutes: 35, tags: [science, nature], setting: outdoor, price: 1, hours: "08:30-16:30",
      why: "Slabs made of prehistoric snails", about: "What looks like broken concrete at low tide is a shell bed millions of years old." }
  - { name: Huai To Waterfall, aka: [Khao Phanom Bencha National Park], is: nature, area: Khao Phanom, at: [8.2385, 98.9160], fame: 2, minutes: 110, tags: [nature], setting: outdoor, price: 1, hours: "08:00-16:30", effort: moderate,
      why: "Rainforest pools with few visitors", about: "A tiered fall among huge buttressed trees on Krabi's highest mountain." }
  - { name: Monkey Trail to Pai Plong, is: hike, area: Ao Nang, at: [8.0245, 98.8280], fame: 2, minutes: 80, tags: [beach, animals], setting: outdoor, price: 0, hours: "08:00-17:30", effort: moderate,
      why: "Wooden stairs to a hidden bay", about: "A short climb over the headland past bold macaques; sign in with the hotel guard." }
eateries:
  - { name: Wang Sai Seafood, area: Ao Nang, at: [8.0378, 98.8150], cuisine: [seafood, thai], price: 2, serves: [lunch, dinner], hours: "11:00-21:30", why: "Dog conch and crab by the bridge" }
  - { name: Krua Thara, area: Ao Nang, at: [8.0470, 98.7995], cuisine: [seafood, thai], price: 2, serves: [lunch, dinner], hours: "11:00-21:00", why: "Live tanks and Thai family parties" }
  - { name: KoDam Kitchen, area: Ao Nang, at: [8.0385, 98.8195], cuisine: [thai], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:00-22:00", why: "Careful curries down a back lane" }
  - { name: The Last Fisherman, area: Ao Nang, at: [8.0255, 98.8272], cuisine: [thai, grill], price: 2, serves: [lunch, dinner, drinks], hours: "10:30-22:00", kids: great, why: "Tables on the sand at the beach's end" }
  - { name: The Hilltop, area: Ao Nang, at: [8.0405, 98.8275], cuisine: [thai], price: 3, serves: [lunch, dinner], hours: "11:00-22:00", book: advised, why: "The whole bay from your table" }
  - { name: Lae Lay Grill, area: Ao Nang, at: [8.0445, 98.8180], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", book: advised, why: "Grilled prawns on hillside decks" }
  - { name: Carnivore Steak and Grill, area: Ao Nang, at: [8.0335, 98.8195], cuisine: [steak], price: 3, serves: [dinner], hours: "16:00-22:00", book: advised, why: "A Dutch-run break from rice" }
  - { name: Jungle Kitchen, area: Ao Nang, at: [8.0390, 98.8440], cuisine: [thai], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 12:00-21:00", why: "Southern dishes in bamboo huts" }
  - { name: The Grotto, area: Railay, at: [8.0058, 98.8388], cuisine: [international, seafood], price: 4, serves: [lunch, drinks], hours: "12:00-19:00", book: required, why: "Rayavadee's tables inside a cliff" }
  - { name: Flame Tree, area: Railay, at: [8.0125, 98.8377], cuisine: [thai, international], price: 2, serves: [breakfast, lunch, dinner], hours: "08:00-22:00", why: "Easy meals where the boats land" }
  - { name: Kohinoor, area: Railay, at: [8.0128, 98.8388], cuisine: [indian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-22:00", why: "Dal and naan on the walking street" }
  - { name: Ruen Mai, area: Ao Nam Mao, at: [8.0870, 98.8880], cuisine: [thai], price: 2, serves: [lunch, dinner], hours: "10:30-15:00,17:00-21:00", why: "Real southern heat under a bamboo vault" }
  - { name: Kotung, area: Krabi Town, at: [8.0622, 98.9192], cuisine: [thai, chinese], price: 1, serves: [lunch, dinner], hours: "Mo-Sa 11:00-21:00", why: "An old family kitchen near the pier" }
  - { name: May and Mark's, area: Krabi Town, at: [8.0645, 98.9150], cuisine: [cafe, thai], price: 1, serves: [breakfast, lunch], diets: [vegetarian], hours: "07:30-16:00", why: "Home-baked bread and big breakfasts" }
  - { name: Chao Fah night stalls, area: Krabi Town, at: [8.0618, 98.9197], cuisine: [street-food], price: 1, serves: [dinner], diets: [halal], hours: "17:30-22:30", why: "Woks along the river every night" }
  - { name: Khaothong Hill, area: Khao Thong, at: [8.1720, 98.7530], cuisine: [thai, cafe], price: 2, serves: [lunch, snack], hours: "11:00-19:00", why: "Lunch facing a sea full of peaks" }
dayTrips:
  - name: Hong Islands
    at: [8.0790, 98.6800]
    by: ferry
    minutes: 55
    around: ferry
    how: "Join a tour from Noppharat Thara pier, or charter a longtail early to be there first."
    about: "An uninhabited group at the mouth of Phang Nga Bay."
    sights:
      - { name: Ko Hong beach, is: beach, at: [8.0775, 98.6810], fame: 4, minutes: 130, tags: [beach], setting: outdoor, price: 1, hours: "08:30-16:00", kids: great,
          why: "A double curve of sand and jade water", about: "Fish come into the shallows and monitor lizards patrol the trees behind." }
      - { name: Ko Hong viewpoint, is: viewpoint, at: [8.0765, 98.6825], fame: 3, minutes: 45, tags: [views], setting: outdoor, price: 0, hours: "08:30-16:00", effort: hard,
          why: "Islands in every direction", about: "Some 400 metal steps rise from the beach to a platform on the crest." }
      - { name: Hong Lagoon, is: boat, at: [8.0815, 98.6780], fame: 4, minutes: 30, tags: [nature], setting: outdoor, price: 0, hours: "08:30-16:00",
          why: "A hidden room inside the island", about: "Boats enter one at a time through a gap in the cliff when the tide is up." }
  - name: Phi Phi Islands
    at: [7.7380, 98.7700]
    by: ferry
    minutes: 75
    around: ferry
    how: "Speedboats leave Noppharat Thara at about 8:30, and the ride is hard on bad backs."
    about: "Krabi's most visited islands, 35 km out to sea."
    sights:
      - { name: Maya Bay, is: beach, at: [7.6780, 98.7660], fame: 4, minutes: 60, tags: [beach, nature], setting: outdoor, price: 2, hours: "07:00-17:00; Aug-Sep off",
          why: "The film-set bay, for looking only", about: "Visits last an hour, and rangers keep everyone out of the recovering shallows." }
      - { name: Pileh Lagoon, is: boat, at: [7.6835, 98.7680], fame: 3, minutes: 45, tags: [nature], setting: outdoor, price: 2, hours: "08:00-17:00",
          why: "Jump off the boat into a green fjord", about: "Still water, mostly out of your depth, almost enclosed by rock." }
      - { name: Bamboo Island, aka: [Ko Mai Phai], is: beach, at: [7.8170, 98.7960], fame: 3, minutes: 80, tags: [beach], setting: outdoor, price: 0, hours: "08:00-16:30", kids: great,
          why: "A flat isle ringed with white sand", about: "The usual last stop, with coral a short swim out." }
  - name: Khlong Thom
    at: [7.9280, 99.2400]
    by: taxi
    minutes: 80
    around: taxi
    how: "Hire a driver for the run down Highway 4, and avoid weekends."
    about: "Lowland rainforest with warm and hot springs to bathe in."
    sights:
      - { name: Emerald Pool, aka: [Sa Morakot], is: nature, at: [7.9235, 99.2610], fame: 4, minutes: 130, tags: [nature], setting: outdoor, price: 2, hours: "08:30-16:30", best: morning, kids: great,
          why: "A green swimming pool made by a spring", about: "An 800 m walk from the gate, with a boardwalk on to the Blue Pool in the dry season." }
      - { name: Khlong Thom hot springs, aka: [Namtok Ron], is: spa, at: [7.9335, 99.2090], fame: 3, minutes: 70, tags: [wellness, nature], setting: outdoor, price: 1, hours: "08:30-17:00",
          why: "A waterfall at bath temperature", about: "Smooth stone tubs step down through the trees into a cool river." }
