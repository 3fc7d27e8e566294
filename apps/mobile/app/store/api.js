import { createApi } from '@reduxjs/toolkit/query/react';
import * as accountService from '../services/accountService';
import * as applicationService from '../services/applicationService';
import { deleteMedia } from '../services/mediaService';
import * as notificationService from '../services/notificationService';
import { fetchPolicies } from '../services/policyService';
import { serializeError } from '../services/serviceError';
import * as vehicleService from '../services/vehicleService';

/** What changes for an applicant when one of their applications does. */
export const APPLICANT_TAGS = ['Vehicles', 'Applications', 'Policies', 'Notifications'];
export const ALL_TAGS = [...APPLICANT_TAGS, 'Application', 'ReviewQueue', 'User', 'FailedQuery'];

async function callService({ serviceFunction, argument }, { extra }) {
  try {
    return { data: await serviceFunction(extra.http, argument) };
  } catch (error) {
    return { error: serializeError(error) };
  }
}

// Failed queries share a tag, so that they can be retried together when the server is back.
const defineQuery = (serviceFunction, getTags = () => []) => ({
  query: (argument) => ({ serviceFunction, argument }),
  providesTags: (result, error, argument) => [
    ...getTags(argument),
    ...(error ? ['FailedQuery'] : []),
  ],
});

const definePagedQuery = (serviceFunction, getTags) => ({
  ...defineQuery(serviceFunction, getTags),
  query: ({ queryArg, pageParam }) => ({
    serviceFunction,
    argument: { ...queryArg, cursor: pageParam || undefined },
  }),
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  },
});

const defineMutation = (serviceFunction, invalidatesTags = []) => ({
  query: (argument) => ({ serviceFunction, argument }),
  invalidatesTags,
});

export const api = createApi({
  baseQuery: callService,
  tagTypes: ALL_TAGS,
  endpoints: ({ query, infiniteQuery, mutation }) => ({
    getUser: query(defineQuery(accountService.fetchUser, () => ['User'])),
    getConsents: query(defineQuery(accountService.fetchConsents, () => ['Applications'])),
    getSupportContact: query(defineQuery(accountService.fetchSupportContact)),
    saveProfile: mutation(defineMutation(accountService.saveProfile, ['User'])),
    saveReadingConsent: mutation(defineMutation(accountService.saveReadingConsent, ['User'])),
    createSupportTicket: mutation(defineMutation(accountService.createSupportTicket)),

    getVehicles: query(defineQuery(vehicleService.fetchVehicles, () => ['Vehicles'])),
    addVehicle: mutation(defineMutation(vehicleService.addVehicle, ['Vehicles'])),
    saveVehicle: mutation(defineMutation(vehicleService.saveVehicle, ['Vehicles'])),
    removeVehicle: mutation(
      defineMutation(vehicleService.removeVehicle, ['Vehicles', 'Applications', 'Application']),
    ),
    saveCoverPhoto: mutation(defineMutation(vehicleService.saveCoverPhoto, ['Vehicles'])),
    deletePhoto: mutation(defineMutation(deleteMedia, ['Vehicles'])),

    getApplications: infiniteQuery(
      definePagedQuery(applicationService.fetchApplicationPage, () => ['Applications']),
    ),
    getApplication: query(
      defineQuery(applicationService.fetchApplication, (id) => [{ type: 'Application', id }]),
    ),
    getReusableDocuments: query(
      defineQuery(applicationService.fetchReusableDocuments, () => ['Applications', 'Vehicles']),
    ),
    submitApplication: mutation(
      defineMutation(applicationService.submitApplication, APPLICANT_TAGS),
    ),

    getPolicies: query(defineQuery(fetchPolicies, () => ['Policies'])),

    getNotifications: infiniteQuery(
      definePagedQuery(notificationService.fetchNotificationPage, () => ['Notifications']),
    ),
    markNotificationsRead: mutation(
      defineMutation(notificationService.markNotificationsRead, ['Notifications']),
    ),

    getReviewQueue: infiniteQuery(
      definePagedQuery(applicationService.fetchReviewQueuePage, () => ['ReviewQueue']),
    ),
    getInsurers: query(defineQuery(applicationService.fetchInsurers)),
    decideApplication: mutation(
      defineMutation(applicationService.decideApplication, ['ReviewQueue', 'Application']),
    ),
  }),
});
