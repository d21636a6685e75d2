name: Yosemite
aka: [Yosemite National Park, Yosemite Valley]
depth: short
country: US
region: north-america
timeZone: America/Los_Angeles
at: [37.7440, -119.5900]
categories: [adventure]
rhythm: nature
tagline: Granite walls and snowmelt thunder
expect: "A flat valley of meadows lies between cliffs nearly a kilometre high. The waterfalls peak in May and may be dry by August, and snow closes the high roads for half the year. Summer traffic is severe. Check whether entry needs a reservation, and expect a large surcharge if you live abroad."
highlights: [The whole valley from Tunnel View, A soaking on the Mist Trail, Giant sequoias in Mariposa Grove]
bestMonths: [5, 6, 9, 10]
nights: [2, 4]
climate:
  highC: [9, 11, 14, 18, 22, 27, 32, 32, 28, 22, 13, 8]
  lowC: [-2, -1, 1, 3, 7, 10, 14, 13, 10, 5, 0, -2]
  rainDays: [8, 8, 9, 6, 4, 2, 1, 1, 2, 3, 6, 8]
transport: { mode: car, kmh: 28, accessMinutes: 10, advice: "Park once, before eight, then use the free valley shuttle or a bicycle. Carry snow chains in winter, and lock food in bear boxes.", links: [[Yosemite Valley, Glacier Point Road, car, 60], [Yosemite Valley, Wawona, car, 70], [Yosemite Valley, Tioga Road, car, 85], [Glacier Point Road, Wawona, car, 60], [Glacier Point Road, Tioga Road, car, 125], [Wawona, Tioga Road, car, 135]] }
areas:
  - { name: Yosemite Valley, at: [37.7400, -119.5950], stay: true, about: "Lodges and camps beneath the big walls." }
  - { name: Glacier Point Road, at: [37.7200, -119.5800], about: "The south rim, a long way round by road." }
  - { name: Wawona, at: [37.5100, -119.6300], about: "Forest by the south entrance." }
  - { name: Tioga Road, at: [37.8250, -119.4700], about: "The summer route over the Sierra." }
hubs:
  - { name: Fresno Airport, is: airport, code: FAT, at: [36.7700, -119.7200], by: car, minutes: 150, how: "Highway 41 enters the park at Wawona." }
  - { name: Merced station, is: station, at: [37.3075, -120.4768], by: bus, minutes: 170, how: "YARTS buses connect with Amtrak trains all year." }
dishes:
  - { name: trout, for: meal, about: "Pan-fried, as the Sierra lodges have always done it." }
  - { name: a tri-tip sandwich, for: meal, about: "Central California's oak-grilled cut of beef." }
  - { name: "s'mores", for: snack, about: "Campfire marshmallow and chocolate between crackers." }
sights:
  - { name: Tunnel View, is: viewpoint, area: Yosemite Valley, at: [37.7156, -119.6770], fame: 5, minutes: 25, tags: [views], setting: outdoor, price: 0, daylight: true, hours: "24/7", best: sunset,
      why: "The picture Ansel Adams took", about: "El Capitan and Bridalveil frame a distant Half Dome." }
  - { name: Lower Yosemite Fall, is: nature, area: Yosemite Valley, at: [37.7465, -119.5965], fame: 5, minutes: 55, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "The foot of a 739-metre drop", about: "A paved loop reaches the spray in spring and bare rock in autumn." }
  - { name: Glacier Point, is: viewpoint, area: Glacier Point Road, at: [37.7304, -119.5737], fame: 5, minutes: 65, tags: [views], setting: outdoor, price: 0, daylight: true, hours: "Jun-Oct 24/7", best: sunset,
      why: "Eye to eye with Half Dome", about: "The valley floor is almost a kilometre straight below the rail." }
  - { name: Mist Trail, aka: [Vernal Fall], is: hike, area: Yosemite Valley, at: [37.7327, -119.5580], fame: 5, minutes: 180, tags: [nature, adventure], setting: outdoor, price: 0, hours: "May-Oct 06:00-19:00", effort: hard, best: morning,
      why: "Six hundred wet steps and a rainbow", about: "Repairs sometimes close it on weekdays.", tip: "Keep out of the pools above the fall; people drown there." }
  - { name: Mariposa Grove, is: hike, area: Wawona, at: [37.5065, -119.6300], fame: 4, minutes: 160, tags: [nature], setting: outdoor, price: 0, hours: "May 15-Oct 08:00-17:00", effort: moderate, kids: great,
      why: "Branches thicker than most trees", about: "A shuttle from the welcome plaza serves the loop to the Grizzly Giant." }
  - { name: El Capitan Meadow, is: viewpoint, area: Yosemite Valley, at: [37.7240, -119.6350], fame: 4, minutes: 30, tags: [views, sport], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Those specks are climbers", about: "Most parties spend several nights on the face." }
  - { name: Bridalveil Fall, is: nature, area: Yosemite Valley, at: [37.7168, -119.6510], fame: 4, minutes: 30, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "The one that runs all year", about: "Afternoon wind blows it sideways." }
  - { name: Cook's Meadow, is: nature, area: Yosemite Valley, at: [37.7440, -119.5900], fame: 3, minutes: 40, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7",
      why: "Deer, and Half Dome in the river", about: "Boardwalks cross the grass to Sentinel Bridge." }
  - { name: Mirror Lake, is: hike, area: Yosemite Valley, at: [37.7395, -119.5600], fame: 3, minutes: 85, tags: [nature], setting: outdoor, price: 0, hours: "24/7",
      why: "A spring pool under the sheer face", about: "By late summer it is a sandy clearing." }
  - { name: Sentinel Dome, is: hike, area: Glacier Point Road, at: [37.7125, -119.5865], fame: 3, minutes: 100, tags: [views], setting: outdoor, price: 0, hours: "Jun-Oct 06:00-20:00", effort: moderate,
      why: "An easy summit with a full circle", about: "The same car park serves the path to Taft Point." }
  - { name: Tenaya Lake, is: nature, area: Tioga Road, at: [37.8380, -119.4520], fame: 3, minutes: 100, tags: [nature, views], setting: outdoor, price: 0, hours: "Jul-Oct 15 07:00-19:00",
      why: "A cold beach among polished domes", about: "Stop at Olmsted Point on the way." }
  - { name: Yosemite Museum, is: museum, area: Yosemite Valley, at: [37.7486, -119.5878], fame: 2, minutes: 40, tags: [history], setting: indoor, price: 0, hours: "10:00-12:00,13:00-16:00",
      why: "Miwok and Paiute baskets", about: "Bark houses behind it mark the site of a village." }
  - { name: Ansel Adams Gallery, is: gallery, area: Yosemite Valley, at: [37.7485, -119.5868], fame: 2, minutes: 30, tags: [art], setting: indoor, price: 0, hours: "10:00-17:00",
      why: "Original prints in the family shop", about: "Staff lead photography walks on some mornings." }
eateries:
  - { name: The Ahwahnee Dining Room, area: Yosemite Valley, at: [37.7463, -119.5745], cuisine: [american], price: 4, serves: [breakfast, dinner], hours: "07:00-10:00,17:30-20:30", book: required,
      why: "A hall of pine trunks and granite" }
  - { name: Degnan's Kitchen, area: Yosemite Valley, at: [37.7480, -119.5850], cuisine: [sandwiches], price: 1, serves: [breakfast, lunch], diets: [vegetarian], hours: "07:00-11:00,11:30-17:00",
      why: "Sandwiches for the rucksack" }
  - { name: Base Camp Eatery, area: Yosemite Valley, at: [37.7435, -119.5980], cuisine: [american], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "07:00-10:30,11:00-20:00", kids: great,
      why: "A canteen close to the falls" }
  - { name: The Mountain Room, area: Yosemite Valley, at: [37.7438, -119.5985], cuisine: [steakhouse], price: 3, serves: [dinner], hours: "17:00-20:30",
      why: "Steak behind tall windows" }
